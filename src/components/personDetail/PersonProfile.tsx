import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getLastNoteDate, getPhotoId, type PersonDetail } from "@/domain/people/personDetail";
import { formatLastSeen } from "@/domain/people/personDetailText";
import { joinCaptionParts, truncateText } from "@/domain/text/formatText";
import { useDateFormatter, useToday } from "@/state/dates";
import { spacing } from "@/theme/layout";

import { GroupTagList } from "../groups/GroupTag";
import { Avatar } from "../people/Avatar";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface PersonProfileProps {
  detail: PersonDetail;
  onPressPhoto(): void;
}

const AVATAR_SIZE = 78;
/** A longer name would fill most of a small screen at the title's size. */
const MAX_TITLE_NAME_LENGTH = 26;
const MAX_HOW_WE_MET_LENGTH = 80;

export function PersonProfile({ detail, onPressPhoto }: PersonProfileProps): ReactElement {
  const today = useToday();
  const formatter = useDateFormatter();
  const { person, groups } = detail;
  const photoId = getPhotoId(detail);
  const lastNoteDate = getLastNoteDate(detail);
  const lastSeen = lastNoteDate && formatLastSeen(lastNoteDate, today, formatter);
  const caption = upperFirst(
    joinCaptionParts([person.howWeMet && truncateText(person.howWeMet, MAX_HOW_WE_MET_LENGTH), lastSeen]),
  );

  return (
    <View style={styles.profile}>
      <Touchable label={photoId ? "Change photo" : "Add a photo"} onPress={() => onPressPhoto()}>
        <Avatar person={{ ...person, photoId }} size={AVATAR_SIZE} />
      </Touchable>
      <View style={styles.texts}>
        <View style={styles.names}>
          <Text
            variant={person.name.length > MAX_TITLE_NAME_LENGTH ? "heading" : "title"}
            role="heading"
            numberOfLines={3}
            style={styles.name}
          >
            {person.name}
          </Text>
          {person.nickname !== null && (
            <Text variant="field" color="textSecondary" style={styles.name}>
              “{person.nickname}”
            </Text>
          )}
        </View>
        {caption !== "" && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        <GroupTagList groups={groups} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: "row", alignItems: "flex-start", gap: spacing.cardPadding },
  texts: { flex: 1, justifyContent: "center", gap: 4, minHeight: AVATAR_SIZE },
  names: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.smallGap },
  name: { maxWidth: "100%" },
});
