import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PersonListItem } from "@/services/people/listPeople";
import { useDateFormatter, useToday } from "@/state/dates";

import { PersonLinkRow } from "./PersonLinkRow";
import { GroupTag } from "../../groups/GroupTag";
import type { SegmentPosition } from "../../ui/Card";
import { DETAIL_KINDS } from "../../ui/detailKinds";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";

const MAX_TAG_COUNT = 2;

export const PersonRow = memo(function PersonRow({
  item: { person, groups, nextReminder },
  ...position
}: { item: PersonListItem } & SegmentPosition): ReactElement {
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const reminderLabel =
    nextReminder && (nextReminder.reminderDate <= today ? "Today" : formatDate(nextReminder.reminderDate));

  // Tells two people of the same name apart when no group tag does.
  const caption = groups.length === 0 ? person.howWeMet : null;

  return (
    <PersonLinkRow
      {...position}
      person={person}
      descriptions={[
        caption ?? "",
        ...groups.map(({ name }) => name),
        reminderLabel ? `next reminder ${reminderLabel}` : "",
      ]}
      trailing={
        nextReminder && (
          <View style={styles.inline}>
            <Icon name={DETAIL_KINDS[nextReminder.kind].icon} size={15} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {reminderLabel}
            </Text>
          </View>
        )
      }
    >
      <Text variant="rowTitle" numberOfLines={1}>
        {person.name}
      </Text>
      {caption !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {caption}
        </Text>
      )}
      {groups.length > 0 && (
        <View style={styles.inline}>
          {groups.slice(0, MAX_TAG_COUNT).map((group) => (
            <GroupTag key={group.id} group={group} />
          ))}
          {groups.length > MAX_TAG_COUNT && (
            <Text variant="tag" color="textSecondary">
              +{groups.length - MAX_TAG_COUNT}
            </Text>
          )}
        </View>
      )}
    </PersonLinkRow>
  );
});

const styles = StyleSheet.create({
  inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4 },
});
