import { partition } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { selectPastEvents } from "@/domain/people/pastEvents";
import type { PersonDetail } from "@/domain/people/personDetail";
import type { Fact, FollowUp } from "@/domain/records/records";
import { useFollowUpActions } from "@/hooks/personDetail/useFollowUpActions";
import { useUndoableFactDeletion } from "@/hooks/personDetail/useUndoableFactDeletion";
import { useDateFormatter, useToday } from "@/state/dates";

import { CompactRow } from "./CompactRow";
import { FactSheet } from "./FactSheet";
import { FollowUpList } from "./FollowUpList";
import { FollowUpSheet } from "./FollowUpSheet";
import { ListCard } from "../ui/Card";
import { AddChip, Chip, ChipList } from "../ui/Chip";
import { DETAIL_KINDS } from "../ui/detailKinds";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

/** The detail whose sheet is open. Without its record, it is a new one. */
type EditedDetail = { kind: "followUp"; followUp?: FollowUp } | { kind: Fact["kind"]; fact?: Fact };

function FactList({ facts, onEdit }: { facts: Fact[]; onEdit(fact: Fact): void }): ReactElement {
  const [interests, otherFacts] = partition(facts, ({ kind }) => kind === "interest");
  return (
    <View style={styles.facts}>
      {otherFacts.map((fact) => (
        <CompactRow
          key={fact.id}
          icon={DETAIL_KINDS.fact.icon}
          text={fact.text}
          label={`Edit ${fact.text}`}
          onPress={() => onEdit(fact)}
        />
      ))}
      <ChipList>
        {interests.map((interest) => (
          <Chip key={interest.id} label={interest.text} onEdit={() => onEdit(interest)} />
        ))}
      </ChipList>
    </View>
  );
}

export function BeforeYouMeetCard({ detail }: { detail: PersonDetail }): ReactElement {
  const { person, facts, followUps } = detail;
  const pastEvents = selectPastEvents(detail, useToday());
  const { formatRelativeDate } = useDateFormatter();
  const { toggleFollowUp, deleteFollowUp } = useFollowUpActions();
  const deleteFact = useUndoableFactDeletion();
  const [editedDetail, setEditedDetail] = useState<EditedDetail | null>(null);
  const sheetProps = { personId: person.id, onClose: () => setEditedDetail(null) };

  return (
    <>
      <ListCard>
        {pastEvents.map(({ id, kind, title, date }) => (
          <ListRow
            key={id}
            title={title}
            caption={`${formatRelativeDate(date)} · ask how it went`}
            leading={<IconTile {...DETAIL_KINDS[kind]} />}
          />
        ))}
        {followUps.length > 0 && (
          <FollowUpList
            followUps={followUps}
            onToggle={toggleFollowUp}
            onEdit={(followUp) => setEditedDetail({ kind: "followUp", followUp })}
          />
        )}
        {facts.length > 0 && (
          <FactList facts={facts} onEdit={(fact) => setEditedDetail({ kind: fact.kind, fact })} />
        )}
        <ChipList style={styles.addChips}>
          <AddChip
            label="Follow-up"
            accessibilityLabel="Add a follow-up"
            onPress={() => setEditedDetail({ kind: "followUp" })}
          />
          <AddChip
            label="Fact"
            accessibilityLabel="Add a fact"
            onPress={() => setEditedDetail({ kind: "story" })}
          />
          <AddChip
            label="Interest"
            accessibilityLabel="Add an interest"
            onPress={() => setEditedDetail({ kind: "interest" })}
          />
        </ChipList>
      </ListCard>
      {editedDetail?.kind === "followUp" && (
        <FollowUpSheet {...sheetProps} followUp={editedDetail.followUp} onDelete={deleteFollowUp} />
      )}
      {editedDetail && editedDetail.kind !== "followUp" && (
        <FactSheet {...sheetProps} {...editedDetail} onDelete={deleteFact} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { paddingVertical: 5 },
  addChips: { columnGap: 6, paddingVertical: 6 },
});
