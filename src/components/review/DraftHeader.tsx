import type { ReactElement } from "react";

import { formatDraftOrigin } from "@/domain/notes/draftText";
import type { NoteDraft } from "@/domain/notes/noteDraft";
import { getAudioFileName } from "@/domain/records/mediaFiles";
import { usePlayback } from "@/hooks/notes/usePlayback";
import { useDateFormatter } from "@/state/dates";

import { IconButton } from "../ui/IconButton";
import { ScreenHeader } from "../ui/ScreenHeader";

interface DraftHeaderProps {
  draft: NoteDraft;
  title: string;
  hasPlayButton?: boolean;
}

function PlayButton({ draftId }: { draftId: string }): ReactElement {
  const { isPlaying, togglePlayback } = usePlayback(getAudioFileName(draftId));
  return (
    <IconButton
      icon={isPlaying ? "pause" : "play"}
      label={isPlaying ? "Pause recording" : "Play recording"}
      onPress={togglePlayback}
    />
  );
}

export function DraftHeader({ draft, title, hasPlayButton }: DraftHeaderProps): ReactElement {
  return (
    <ScreenHeader hasBackButton overline={formatDraftOrigin(draft, useDateFormatter())} title={title}>
      {hasPlayButton && <PlayButton draftId={draft.id} />}
    </ScreenHeader>
  );
}
