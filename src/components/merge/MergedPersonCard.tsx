import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { getPhotoId } from "@/domain/people/personDetail";
import { formatRecordCounts, type PersonRecords } from "@/domain/people/personRecords";
import { joinCaptionParts } from "@/domain/text/formatText";
import { useDateFormatter } from "@/state/dates";
import { spacing } from "@/theme/layout";

import { GroupTagList } from "../groups/GroupTag";
import { Avatar } from "../people/Avatar";
import { ListCard } from "../ui/Card";
import { Text } from "../ui/Text";

interface MergedPersonCardProps {
  records: PersonRecords;
  groups: VisibleGroup[];
}

export function MergedPersonCard({ records, groups }: MergedPersonCardProps): ReactElement {
  const { formatBirthday } = useDateFormatter();
  const { id, name, nickname, birthday, howWeMet } = records.person;
  const caption = joinCaptionParts([
    nickname && `“${nickname}”`,
    birthday && formatBirthday(birthday),
    howWeMet,
  ]);
  const recordCounts = formatRecordCounts(records);

  return (
    <ListCard>
      <View style={styles.profile}>
        <Avatar person={{ id, name, photoId: getPhotoId(records) }} size={56} />
        <View style={styles.texts}>
          <Text variant="heading">{name}</Text>
          {caption !== "" && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
          <GroupTagList groups={groups} />
        </View>
      </View>
      {recordCounts !== "" && (
        <Text variant="caption" color="textSecondary" style={styles.recordCounts}>
          {recordCounts}
        </Text>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: "row", gap: spacing.gap, paddingVertical: 14 },
  texts: { flex: 1, justifyContent: "center", gap: 3 },
  recordCounts: { paddingVertical: spacing.gap },
});
