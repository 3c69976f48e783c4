import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { DETAIL_KIND_NAMES, formatAddDetailLabel } from "@/domain/review/detailText";
import type { Review } from "@/domain/review/review";
import {
  type DetailKind,
  getDetailTexts,
  isSameDetail,
  type ReviewDetail,
} from "@/domain/review/reviewDetail";
import type { DetailEdit } from "@/domain/review/reviewEdits";
import { useGroups } from "@/state/groups";
import { useEditReview, useSameDayGroups } from "@/state/reviews";

import { DetailChip } from "./DetailChip";
import { DetailKindRow } from "./DetailKindRow";
import { DetailSheet } from "./DetailSheet";
import { GroupsSheet } from "./GroupsSheet";
import { ListCard } from "../ui/Card";
import { AddChip, ChipList } from "../ui/Chip";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";

const KINDS_IN_ORDER: DetailKind[] = [
  "birthday",
  "nickname",
  "howWeMet",
  "interest",
  "trip",
  "milestone",
  "followup",
  "fact",
  "group",
];
/** Their rows end in a plus button. */
const LIST_KINDS: DetailKind[] = ["interest", "fact", "group"];
const DATED_KINDS: DetailKind[] = ["trip", "milestone", "followup"];

export function DetailsSection({ review: { draft, subject, details } }: { review: Review }): ReactElement {
  const editReview = useEditReview(draft.id);
  const submitDetail = useEditReview(draft.id, { errorDisplay: "inline" });
  const hasGroups = Boolean(useGroups()?.length);
  const sameDayGroups = useSameDayGroups(draft.recordedOn) ?? [];
  const [editor, setEditor] = useState<{ kind: DetailKind; detail: ReviewDetail | null } | null>(null);

  const applyEdit = (edit: DetailEdit): void => editReview.mutate({ type: "editDetail", ...edit });
  const closeEditor = (): void => setEditor(null);

  const presentKinds = KINDS_IN_ORDER.filter((kind) => details.some((detail) => detail.kind === kind));
  const addableKinds = KINDS_IN_ORDER.filter(
    (kind) => DATED_KINDS.includes(kind) || !presentKinds.includes(kind),
  );
  const groupSuggestions = sameDayGroups
    .map(({ name }) => ({ kind: "group" as const, text: name }))
    .filter(
      (suggestion) =>
        subject?.type !== "existing" && !details.some((detail) => isSameDetail(detail, suggestion)),
    );

  function renderRow(kind: DetailKind, rowIndex: number): ReactElement {
    return (
      <DetailKindRow key={kind} kind={kind} rowIndex={rowIndex}>
        {details
          .filter((detail) => detail.kind === kind)
          .map((detail, index) => (
            <DetailChip
              key={index}
              detail={detail}
              areRemindersPaused={subject?.type === "existing" && subject.person.remindersPaused}
              onEdit={() => setEditor({ kind, detail })}
              onRemove={() => applyEdit({ previous: detail, next: null })}
            />
          ))}
        {LIST_KINDS.includes(kind) && (
          <AddChip
            accessibilityLabel={formatAddDetailLabel(kind)}
            onPress={() => setEditor({ kind, detail: null })}
          />
        )}
      </DetailKindRow>
    );
  }

  function renderEditor(kind: DetailKind, detail: ReviewDetail | null): ReactElement {
    if (kind === "group" && !detail && hasGroups) {
      return (
        <GroupsSheet
          selectedNames={getDetailTexts(details, "group")}
          onEdit={applyEdit}
          onClose={closeEditor}
        />
      );
    }
    return (
      <DetailSheet
        kind={kind}
        detail={detail}
        onSubmit={(next) => submitDetail.mutateAsync({ type: "editDetail", previous: detail, next })}
        onClose={closeEditor}
      />
    );
  }

  return (
    <>
      <SectionLabel title="To remember" />
      {details.length === 0 ? (
        <Text color="textSecondary" style={styles.emptyMessage}>
          Nothing picked out from this note. Save it as it is, or add something yourself.
        </Text>
      ) : (
        <>
          <ListCard>{presentKinds.map(renderRow)}</ListCard>
          <SectionLabel title="Add more" />
        </>
      )}
      <ChipList style={styles.addChips}>
        {groupSuggestions.map((next) => (
          <AddChip
            key={next.text}
            label={`Add to ${next.text}`}
            accessibilityLabel={`Add to ${next.text}`}
            onPress={() => applyEdit({ previous: null, next })}
          />
        ))}
        {addableKinds.map((kind) => (
          <AddChip
            key={kind}
            label={DETAIL_KIND_NAMES[kind]}
            accessibilityLabel={formatAddDetailLabel(kind)}
            onPress={() => setEditor({ kind, detail: null })}
          />
        ))}
      </ChipList>
      {editor && renderEditor(editor.kind, editor.detail)}
    </>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { paddingHorizontal: 4 },
  addChips: { marginTop: -4 },
});
