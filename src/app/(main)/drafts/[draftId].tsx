import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NoDraftScreen } from "@/components/review/NoDraftScreen";
import { ProcessingScreen } from "@/components/review/ProcessingScreen";
import { ReviewScreen } from "@/components/review/ReviewScreen";
import { TranscriptionFailedScreen } from "@/components/review/TranscriptionFailedScreen";
import { TypingScreen } from "@/components/review/TypingScreen";
import { Screen } from "@/components/ui/Screen";
import { useReview } from "@/state/reviews";

export default function DraftRoute(): ReactElement {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const review = useReview(draftId);

  if (review === undefined) return <Screen />;
  switch (review?.draft.status) {
    case "recorded":
    case "transcribing":
    case "extracting":
      return <ProcessingScreen draft={review.draft} />;
    case "failed":
      return <TranscriptionFailedScreen draft={review.draft} />;
    case "typing":
      return <TypingScreen draft={review.draft} />;
    case "review":
      return <ReviewScreen review={review} />;
    default:
      return <NoDraftScreen message="This note has already been saved or discarded." />;
  }
}
