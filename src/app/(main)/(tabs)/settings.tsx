import type { ReactElement } from "react";

import { DataSettings } from "@/components/settings/DataSettings";
import { PrivacySettings } from "@/components/settings/PrivacySettings";
import { ReminderSettings } from "@/components/settings/ReminderSettings";
import { VoiceNoteSettings } from "@/components/settings/VoiceNoteSettings";
import { SyncStatusCard } from "@/components/sync/SyncStatusCard";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useSettings } from "@/state/settings";

export default function SettingsRoute(): ReactElement {
  const settings = useSettings();
  return (
    <ScrollScreen hasTabBar header={<ScreenHeader overline="Afterword" title="Settings" />}>
      {settings && (
        <>
          <SyncStatusCard />
          <ReminderSettings settings={settings} />
          <VoiceNoteSettings settings={settings} />
          <PrivacySettings settings={settings} />
          <DataSettings />
        </>
      )}
    </ScrollScreen>
  );
}
