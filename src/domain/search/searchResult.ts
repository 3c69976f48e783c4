import { uniq } from "es-toolkit";

import { createExcerpt, type MatchFinder, type TextRange } from "./excerpts";
import type { SearchField } from "./searchableTexts";
import type { CalendarDate } from "../dates/calendarDate";
import type { PersonSummary } from "../people/personSummary";
import { joinCaptionParts } from "../text/formatText";

/** The text in which one term matched best. */
export interface MatchSource {
  field: SearchField | "group";
  text: string;
  /** Set for a transcript. */
  recordedOn?: CalendarDate;
}

export interface SearchResult {
  person: PersonSummary;
  nameRanges: TextRange[];
  /** Why the person matches or, when only the name does, how the user met them. */
  caption: string;
  captionRanges: TextRange[];
  /** The date of the note whose quotation ends `caption`. */
  noteDate: CalendarDate | null;
}

function describeSource({ field, text }: MatchSource, findMatches: MatchFinder): string | null {
  const excerpt = createExcerpt(text, findMatches);
  const descriptions = {
    name: null,
    nickname: `Goes by ${excerpt}`,
    interest: `Loves ${excerpt}`,
    group: `In ${excerpt}`,
    howWeMet: excerpt,
    fact: excerpt,
    transcript: `“${excerpt.replaceAll("\n", " ")}”`,
  };
  return descriptions[field];
}

export function createSearchResult(
  person: PersonSummary,
  sources: readonly MatchSource[],
  findMatches: MatchFinder,
): SearchResult {
  const descriptions = uniq(sources.map((source) => describeSource(source, findMatches)));
  const caption = joinCaptionParts(descriptions) || (person.howWeMet ?? "");
  return {
    person,
    nameRanges: findMatches(person.name),
    caption,
    captionRanges: findMatches(caption),
    noteDate: sources.at(-1)?.recordedOn ?? null,
  };
}
