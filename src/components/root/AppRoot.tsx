import { StatusBar } from "expo-status-bar";
import type { ComponentType, PropsWithChildren, ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { useAppStartup } from "@/hooks/root/useAppStartup";
import type { Adapters } from "@/services/interfaces/adapters";
import type { Services } from "@/services/startServices";
import { DatesProvider } from "@/state/dates";
import { LockControllerProvider } from "@/state/LockControllerProvider";
import { ServicesProvider } from "@/state/services";
import { ToastProvider } from "@/state/toasts";
import { ThemeContext, useSystemTheme } from "@/theme/theme";

import { AppErrorBoundary } from "./AppErrorBoundary";
import { StartupErrorScreen } from "./StartupErrorScreen";
import { DateTimePickerContext, type DateTimePickerProps } from "../ui/dateTimePicker";

interface AppRootProps {
  adapters: Adapters;
  startServices(adapters: Adapters): Promise<Services>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** Starts the app, and renders `children` inside every provider once it is ready. */
export function AppRoot({
  adapters,
  startServices,
  DateTimePicker,
  children,
}: PropsWithChildren<AppRootProps>): ReactElement {
  const startup = useAppStartup(adapters, startServices);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={useSystemTheme()}>
            <StatusBar style="auto" />
            {startup.status === "failed" && (
              <StartupErrorScreen
                error={startup.error}
                systemUi={adapters.systemUi}
                onRetry={startup.retry}
              />
            )}
            {startup.status === "ready" && (
              <ServicesProvider services={startup.services}>
                <AppErrorBoundary>
                  <DatesProvider>
                    <ToastProvider>
                      <DateTimePickerContext value={DateTimePicker}>
                        <LockControllerProvider>{children}</LockControllerProvider>
                      </DateTimePickerContext>
                    </ToastProvider>
                  </DatesProvider>
                </AppErrorBoundary>
              </ServicesProvider>
            )}
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
