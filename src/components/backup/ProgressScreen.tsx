import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { spacing } from "@/theme/layout";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ProgressBar } from "../ui/ProgressBar";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";

interface ProgressScreenProps {
  title: string;
  status: string;
  /** From 0 to 1. */
  fraction: number;
  /** Also handles the system's back action. Without it, the screen cannot be left. */
  onCancel?(): void;
}

export function ProgressScreen({ title, status, fraction, onCancel }: ProgressScreenProps): ReactElement {
  useAnnouncement(status);
  usePreventRemove(true, () => onCancel?.());
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} />}
      footer={onCancel && <Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <EmptyState icon="archive-outline" title={status} message="Keep Afterword open until this finishes.">
        <View style={styles.progress}>
          <ProgressBar label={status} fraction={fraction} />
        </View>
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: "100%", maxWidth: 240, marginTop: spacing.gap },
});
