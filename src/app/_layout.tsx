import { Stack } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { AppLockOverlay } from "@/components/appLock/AppLockOverlay";
import { SheetHost } from "@/components/ui/sheets/SheetHost";
import { ToastHost } from "@/components/ui/ToastHost";
import { useLockStatus } from "@/state/appLock";
import { useServices } from "@/state/services";
import { useIsOnboardingDone } from "@/state/settings";
import { useTheme } from "@/theme/theme";

export default function RootLayout(): ReactElement | null {
  const { systemUi } = useServices();
  const { colors } = useTheme();
  const isOnboardingDone = useIsOnboardingDone();
  const lockStatus = useLockStatus();
  const isReady = isOnboardingDone !== undefined && lockStatus !== "checking";

  useEffect(() => {
    if (isReady) systemUi.hideSplashScreen();
  }, [isReady, systemUi]);

  if (!isReady) return null;
  return (
    <AppLockOverlay>
      <SheetHost>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
          <Stack.Protected guard={isOnboardingDone}>
            <Stack.Screen name="(main)" options={{ animation: "fade" }} />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboardingDone}>
            <Stack.Screen name="onboarding" options={{ animation: "fade" }} />
          </Stack.Protected>
        </Stack>
      </SheetHost>
      <ToastHost />
    </AppLockOverlay>
  );
}
