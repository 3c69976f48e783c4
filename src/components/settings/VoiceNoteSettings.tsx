import type { ReactElement } from "react";

import type { Settings } from "@/domain/settings/settings";
import { useUpdateSettings } from "@/state/settings";

import { DictationLanguageRow } from "./DictationLanguageRow";
import { ListCard } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { SectionLabel } from "../ui/SectionLabel";
import { SwitchRow } from "../ui/SwitchRow";

export function VoiceNoteSettings({ settings }: { settings: Settings }): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SectionLabel title="Voice notes" />
      <ListCard>
        <DictationLanguageRow selectedLocale={settings.dictationLocale} />
        <SwitchRow
          title="Keep audio"
          caption="After a note is transcribed"
          leading={<IconTile icon="mic-outline" />}
          isOn={settings.keepAudio}
          onChange={(keepAudio) => updateSettings.mutate({ keepAudio })}
        />
      </ListCard>
    </>
  );
}
