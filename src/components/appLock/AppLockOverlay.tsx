import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLockStatus } from "@/state/appLock";

import { LockScreen } from "./LockScreen";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

/** Covers `children` and hides them from screen readers. They stay mounted, so unsaved input survives. */
export function AppLockOverlay({ children }: PropsWithChildren): ReactElement {
  const status = useLockStatus();
  const isContentHidden = status !== "unlocked";
  return (
    <>
      <View aria-hidden={isContentHidden} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isContentHidden && (
        <View style={StyleSheet.absoluteFill}>
          <StatusBar style="auto" />
          {status === "locked" ? (
            <LockScreen />
          ) : (
            <Screen>
              <EmptyState icon="lock-closed-outline" tint="interest" title="Afterword" />
            </Screen>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
