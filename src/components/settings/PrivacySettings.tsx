import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Settings } from "@/domain/settings/settings";
import { useUpdateSettings } from "@/state/settings";

import { AppLockRow } from "../appLock/AppLockRow";
import { ListCard } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { LinkRow } from "../ui/LinkRow";
import { SectionLabel } from "../ui/SectionLabel";
import { SwitchRow } from "../ui/SwitchRow";

export function PrivacySettings({ settings }: { settings: Settings }): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SectionLabel title="Privacy" />
      <ListCard>
        <AppLockRow isEnabled={settings.appLockEnabled} />
        <SwitchRow
          title="Anonymous diagnostics"
          caption="Nothing is sent anywhere"
          leading={<IconTile icon="pulse-outline" />}
          isOn={settings.diagnostics}
          onChange={(diagnostics) => updateSettings.mutate({ diagnostics })}
        />
        <LinkRow
          icon="shield-checkmark-outline"
          title="What’s stored where"
          onPress={() => router.navigate("/privacy")}
        />
      </ListCard>
    </>
  );
}
