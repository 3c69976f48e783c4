import { type ReactElement, useState } from "react";

import { LinkRow } from "@/components/ui/LinkRow";
import { describeDictationLocale } from "@/domain/dictation/dictationLanguages";
import { useDictationLanguages } from "@/state/dictationLanguages";
import { useServices } from "@/state/services";

import { DictationLanguageSheet } from "./DictationLanguageSheet";

export function DictationLanguageRow({ selectedLocale }: { selectedLocale: string | null }): ReactElement {
  const { localization } = useServices();
  const { data: languages } = useDictationLanguages();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const requestedLocale = selectedLocale ?? localization.getLocaleInfo().locale;

  return (
    <>
      <LinkRow
        icon="language-outline"
        title="Dictation language"
        caption={languages && describeDictationLocale(requestedLocale, languages.installedLocales)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DictationLanguageSheet selectedLocale={selectedLocale} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
