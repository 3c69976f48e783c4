import type { ReactElement } from "react";

import { DraftSummaryCard } from "@/components/review/DraftSummaryCard";
import { NoDraftScreen } from "@/components/review/NoDraftScreen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useDrafts } from "@/state/drafts";

export default function DraftsRoute(): ReactElement {
  const drafts = useDrafts();

  if (drafts?.length === 0)
    return <NoDraftScreen message="A note that you leave before saving waits here." />;
  return (
    <ScrollScreen header={<ScreenHeader hasBackButton overline="Not saved yet" title="To review" />}>
      {drafts?.map((draft) => (
        <DraftSummaryCard key={draft.id} draft={draft} />
      ))}
    </ScrollScreen>
  );
}
