import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getNewPersonOffer, type Review, type ReviewSubject } from "@/domain/review/review";
import type { PersonChoice } from "@/domain/review/reviewEdits";
import { formatSubjectCaption, formatSubjectTitle } from "@/domain/review/reviewText";
import { useDateFormatter } from "@/state/dates";
import { spacing } from "@/theme/layout";

import { NewPersonRow } from "./NewPersonRow";
import { Avatar } from "../people/Avatar";
import { PersonOptionRow } from "../people/PersonOptionRow";
import { Button } from "../ui/Button";
import { ListCard } from "../ui/Card";
import { Chevron } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

interface SubjectCardProps {
  review: Review;
  onChoose(choice: PersonChoice): void;
  onSearch(): void;
}

/** In a narrower row, a labelled button would make an ordinary name break mid-word. */
const MIN_LABELLED_ROW_WIDTH = 280;

function SubjectAvatar({ subject }: { subject: ReviewSubject | null }): ReactElement {
  if (!subject) return <IconTile icon="help" tint="name" diameter={46} />;
  // A new person has no id yet. The empty id selects the tint that marks the name in the transcript.
  return <Avatar person={subject.type === "new" ? { id: "", name: subject.name } : subject.person} />;
}

export function SubjectCard({ review, onChoose, onSearch }: SubjectCardProps): ReactElement {
  const { subject, candidates } = review;
  const [isNarrow, setIsNarrow] = useState(false);
  const formatter = useDateFormatter();
  const newPersonName = getNewPersonOffer(review);
  const searchLabel = subject ? "Change" : "Choose";

  return (
    <ListCard>
      <View
        style={styles.summary}
        onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < MIN_LABELLED_ROW_WIDTH)}
      >
        <SubjectAvatar subject={subject} />
        <View style={styles.texts}>
          <Text variant="heading" role="heading" numberOfLines={2}>
            {formatSubjectTitle(review)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatSubjectCaption(review, formatter)}
          </Text>
        </View>
        {isNarrow ? (
          <IconButton
            variant="filled"
            icon={subject ? "pencil-outline" : "search-outline"}
            label={`${searchLabel} person`}
            onPress={onSearch}
          />
        ) : (
          <Button
            variant="secondary"
            isCompact
            label={searchLabel}
            accessibilityLabel={`${searchLabel} person`}
            onPress={onSearch}
          />
        )}
      </View>
      {candidates.length > 0 && (
        <View>
          {subject && (
            <Text variant="overline" color="textSecondary" style={styles.suggestionLabel}>
              Or did you mean
            </Text>
          )}
          {candidates.map((person) => (
            <PersonOptionRow
              key={person.id}
              person={person}
              trailing={<Chevron />}
              onPress={() => onChoose({ type: "existing", personId: person.id })}
            />
          ))}
        </View>
      )}
      {newPersonName !== null && (
        <NewPersonRow
          caption={`Someone else called ${newPersonName}`}
          onPress={() => onChoose({ type: "new", name: newPersonName })}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.gap, paddingVertical: 10 },
  texts: { flex: 1 },
  suggestionLabel: { paddingTop: spacing.gap },
});
