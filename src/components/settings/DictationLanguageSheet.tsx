import type { ReactElement } from "react";

import { formatLocaleName } from "@/domain/dictation/dictationLanguages";
import { useDictationLanguages, useDownloadDictationLanguage } from "@/state/dictationLanguages";
import { useUpdateSettings } from "@/state/settings";

import { Banner } from "../ui/Banner";
import { ListCard } from "../ui/Card";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { SectionLabel } from "../ui/SectionLabel";
import { Sheet } from "../ui/sheets/Sheet";
import { Text } from "../ui/Text";

interface DictationLanguageSheetProps {
  /** Null follows the device's locale. */
  selectedLocale: string | null;
  onClose(): void;
}

function DownloadRow({ locale }: { locale: string }): ReactElement {
  const download = useDownloadDictationLanguage();
  const name = formatLocaleName(locale);

  if (download.isPending || download.isSuccess) {
    return <ListRow title={name} caption="Download requested. Choose it above when it’s ready." />;
  }
  return (
    <ListRow
      title={name}
      accessibilityLabel={`Download ${name}`}
      trailing={<Icon name="arrow-down-circle-outline" size={26} color="textSecondary" />}
      onPress={() => download.mutate(locale)}
    />
  );
}

export function DictationLanguageSheet({
  selectedLocale,
  onClose,
}: DictationLanguageSheetProps): ReactElement {
  const { data: languages, isError, refetch } = useDictationLanguages();
  const updateSettings = useUpdateSettings();
  const { installedLocales = [], downloadableLocales = [] } = languages ?? {};

  return (
    <Sheet title="Dictation language" onClose={onClose}>
      <Text color="textSecondary">
        Afterword picks out details in English. In other languages it writes down what you say, and you fill
        in the details.
      </Text>
      {isError && (
        <Banner
          icon="alert-circle-outline"
          title="The languages couldn’t be listed"
          message="Your phone’s speech service didn’t answer. Your choice hasn’t changed."
          action={{ label: "Try again", onPress: () => void refetch() }}
        />
      )}
      {languages?.installedLocales.length === 0 && (
        <Banner
          icon="language-outline"
          tint="birthday"
          title="No language on this phone yet"
          message="Until your phone has one for offline dictation, you can still record notes and type their text."
        />
      )}
      <ListCard>
        {[null, ...installedLocales].map((locale) => (
          <ChoiceRow
            key={locale ?? "device"}
            isSelected={locale === selectedLocale}
            title={locale ? formatLocaleName(locale) : "Same as my phone"}
            onPress={() => updateSettings.mutate({ dictationLocale: locale }, { onSuccess: onClose })}
          />
        ))}
      </ListCard>
      {downloadableLocales.length > 0 && (
        <>
          <SectionLabel title="Available to download" />
          <ListCard>
            {downloadableLocales.map((locale) => (
              <DownloadRow key={locale} locale={locale} />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}
