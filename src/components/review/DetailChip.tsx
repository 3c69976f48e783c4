import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatDetailLabel, formatReminderCaption } from "@/domain/review/detailText";
import type { ReviewDetail } from "@/domain/review/reviewDetail";
import { validateDetail } from "@/domain/review/validateDetail";
import { normalizeText } from "@/domain/text/normalizeText";
import { useDateFormatter, useToday } from "@/state/dates";
import { useGroups } from "@/state/groups";
import { useServices } from "@/state/services";
import { useSettings } from "@/state/settings";

import { GroupDot } from "../groups/GroupTag";
import { Chip } from "../ui/Chip";
import { ErrorText } from "../ui/ErrorText";
import { Text } from "../ui/Text";

interface DetailChipProps {
  detail: ReviewDetail;
  areRemindersPaused: boolean;
  onEdit(): void;
  onRemove(): void;
}

function NamedGroupDot({ name }: { name: string }): ReactElement {
  const group = useGroups()?.find((candidate) => normalizeText(candidate.name) === normalizeText(name));
  return <GroupDot groupId={group?.id} />;
}

export function DetailChip({ detail, areRemindersPaused, onEdit, onRemove }: DetailChipProps): ReactElement {
  const { clock } = useServices();
  const settings = useSettings();
  const formatter = useDateFormatter();
  const errorMessage = validateDetail(detail, useToday());
  const reminderCaption = settings && formatReminderCaption(detail, settings, clock.now(), formatter);

  return (
    <View style={styles.container}>
      <Chip
        label={formatDetailLabel(detail, formatter)}
        leading={detail.kind === "group" && <NamedGroupDot name={detail.text} />}
        onEdit={onEdit}
        onRemove={onRemove}
      />
      {reminderCaption && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {areRemindersPaused ? "Their reminders are paused" : reminderCaption}
        </Text>
      )}
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: "100%", alignItems: "flex-start" },
  caption: { marginTop: -2, paddingHorizontal: 13, paddingBottom: 3 },
});
