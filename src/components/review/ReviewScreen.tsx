import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import type { Review } from "@/domain/review/review";
import type { PersonChoice } from "@/domain/review/reviewEdits";
import { formatReviewSummary } from "@/domain/review/reviewText";
import { useSaveNote } from "@/hooks/review/useSaveNote";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useStartTyping } from "@/state/drafts";
import { useEditReview } from "@/state/reviews";
import { durationsMs, spacing } from "@/theme/layout";

import { DetailsSection } from "./DetailsSection";
import { DraftActions } from "./DraftActions";
import { DraftHeader } from "./DraftHeader";
import { ProfileChangeCard } from "./ProfileChangeCard";
import { SubjectCard } from "./SubjectCard";
import { SubjectSheet } from "./SubjectSheet";
import { TranscriptCard } from "./TranscriptCard";
import { ScrollScreen } from "../ui/ScrollScreen";

export function ReviewScreen({ review }: { review: Review }): ReactElement {
  const { draft, subject, profileChanges } = review;
  const isTyped = draft.audioSizeBytes === null;
  const [isChoosingSubject, setIsChoosingSubject] = useState(false);
  const editReview = useEditReview(draft.id);
  const startTyping = useStartTyping();
  const { save, isSaving } = useSaveNote(review);
  useAnnouncement(formatReviewSummary(review));

  const openSubjectSheet = (): void => setIsChoosingSubject(true);
  const choosePerson = (choice: PersonChoice): void => editReview.mutate({ type: "choosePerson", choice });
  const saveAction = { label: "Save", onPress: subject ? save : openSubjectSheet };

  return (
    <ScrollScreen
      header={<DraftHeader draft={draft} title="Review" hasPlayButton={!isTyped} />}
      footer={<DraftActions draft={draft} mainAction={saveAction} disabled={isSaving} />}
    >
      <SubjectCard review={review} onChoose={choosePerson} onSearch={openSubjectSheet} />
      {profileChanges.map((change) => (
        <ProfileChangeCard
          key={change.stored.kind}
          change={change}
          onChoose={(isAccepted) =>
            editReview.mutate({ type: "chooseReplacement", kind: change.stored.kind, isAccepted })
          }
        />
      ))}
      <TranscriptCard
        transcript={draft.transcript}
        isTyped={isTyped}
        sourceRanges={draft.extraction?.sourceRanges}
        isCollapsible
        onEdit={() => startTyping.mutate(draft.id)}
      />
      <Animated.View entering={FadeInDown.duration(durationsMs.medium)} style={styles.details}>
        <DetailsSection review={review} />
      </Animated.View>
      {isChoosingSubject && (
        <SubjectSheet review={review} onChoose={choosePerson} onClose={() => setIsChoosingSubject(false)} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.gap },
});
