import { isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";

import type { TextRange } from "@/domain/search/excerpts";
import type { SearchResult } from "@/domain/search/searchResult";
import { joinCaptionParts } from "@/domain/text/formatText";
import { useDateFormatter } from "@/state/dates";

import { PersonLinkRow } from "../people/list/PersonLinkRow";
import type { SegmentPosition } from "../ui/Card";
import { type Highlight, HighlightedText } from "../ui/HighlightedText";

function toHighlights(ranges: readonly TextRange[]): Highlight[] {
  return ranges.map((range) => ({ ...range, tint: "birthday" }));
}

// Each keystroke yields new result objects, so the row compares its props by value.
export const SearchResultRow = memo(function SearchResultRow({
  result: { person, nameRanges, caption, captionRanges, noteDate },
  ...position
}: { result: SearchResult } & SegmentPosition): ReactElement {
  const { formatDate } = useDateFormatter();
  const datedCaption = joinCaptionParts([caption, noteDate && formatDate(noteDate)]);
  return (
    <PersonLinkRow {...position} person={person} descriptions={[datedCaption]}>
      <HighlightedText
        variant="rowTitle"
        numberOfLines={2}
        text={person.name}
        highlights={toHighlights(nameRanges)}
      />
      {caption !== "" && (
        <HighlightedText
          variant="caption"
          color="textSecondary"
          numberOfLines={4}
          text={datedCaption}
          highlights={toHighlights(captionRanges)}
        />
      )}
    </PersonLinkRow>
  );
}, isEqual);
