import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePermissionStatus, useRequestPermission } from "@/state/permissions";
import { useOpenSystemSettings } from "@/state/system";
import { spacing } from "@/theme/layout";

import { Banner } from "../ui/Banner";

export function NotificationPermissionBanner(): ReactElement | null {
  const status = usePermissionStatus("notifications");
  const { mutate: requestPermission } = useRequestPermission();
  const { mutate: openSystemSettings } = useOpenSystemSettings();
  if (status === undefined || status === "granted") return null;

  return (
    <View style={styles.container}>
      <Banner
        icon="notifications-off-outline"
        tint="birthday"
        title="Notifications are off"
        message="Reminders show up here, but Afterword can’t nudge you when one is due."
        action={
          status === "requestable"
            ? { label: "Allow notifications", onPress: () => requestPermission("notifications") }
            : { label: "Open Settings", onPress: () => openSystemSettings() }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 4, paddingBottom: spacing.smallGap },
});
