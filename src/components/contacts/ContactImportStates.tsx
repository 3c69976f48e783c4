import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { type ContactImportResult, describeImportResult } from "@/domain/contacts/contactText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { ContactsHeader } from "./ContactsHeader";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ProgressBar } from "../ui/ProgressBar";
import { ScrollScreen } from "../ui/ScrollScreen";

const PROGRESS_TITLE = "Bringing them in…";

export function AddressBookLoading(): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollScreen header={<ContactsHeader />}>
      <EmptyState icon="people-outline" title="Reading your contacts…">
        <ActivityIndicator aria-label="Reading your contacts" color={colors.textSecondary} />
      </EmptyState>
    </ScrollScreen>
  );
}

export function AddressBookError({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <ScrollScreen header={<ContactsHeader />} footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState
        icon="bandage-outline"
        title="Your contacts couldn’t be read"
        message="Nothing has changed, here or in your contacts. Please try again."
      />
    </ScrollScreen>
  );
}

export function ContactImportProgress({ fraction }: { fraction: number }): ReactElement {
  useAnnouncement(PROGRESS_TITLE);
  return (
    <ScrollScreen header={<ContactsHeader />}>
      <EmptyState
        icon="people-outline"
        title={PROGRESS_TITLE}
        message="Photos take a moment. Keep Afterword open."
      >
        <View style={styles.progress}>
          <ProgressBar label={PROGRESS_TITLE} fraction={fraction} />
        </View>
      </EmptyState>
    </ScrollScreen>
  );
}

export function ContactImportSummary({ result }: { result: ContactImportResult }): ReactElement {
  const { title, message } = describeImportResult(result);
  useAnnouncement(title);
  return (
    <ScrollScreen
      header={<ContactsHeader />}
      footer={<Button label="See your people" onPress={() => router.dismissTo("/")} />}
    >
      <EmptyState icon="checkmark" tint="followUp" title={title} message={message} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 220, paddingTop: spacing.gap },
});
