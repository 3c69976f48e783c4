import { type ReactElement, useState } from "react";

import { useSettings } from "@/state/settings";

import { DictationLanguageSheet } from "../settings/DictationLanguageSheet";
import { Button } from "../ui/Button";

export function ChooseLanguageButton(): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedLocale = useSettings()?.dictationLocale ?? null;
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="language-outline"
        label="Choose language"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <DictationLanguageSheet selectedLocale={selectedLocale} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
