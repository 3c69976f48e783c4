import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useNotificationResponses } from "@/hooks/reminders/useNotificationResponses";
import { useTheme } from "@/theme/theme";

// A screen opened from a link or notification gets the tabs beneath it, so Back leads to People.
export const unstable_settings = { anchor: "(tabs)" };

export default function MainLayout(): ReactElement {
  const { colors } = useTheme();
  useNotificationResponses();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="record" options={{ animation: "fade_from_bottom", gestureEnabled: false }} />
    </Stack>
  );
}
