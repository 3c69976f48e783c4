import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { MAX_TERM_COUNT } from "@/domain/search/searchTerms";
import { formatCount } from "@/domain/text/formatText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useGrowingLimit } from "@/hooks/useGrowingLimit";
import { useSearchResponse } from "@/state/search";
import { spacing } from "@/theme/layout";

import { SearchResultRow } from "./SearchResultRow";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScreenList } from "../ui/ScreenList";
import { SectionLabel } from "../ui/SectionLabel";

interface SearchResultsProps {
  query: string;
  group?: VisibleGroup;
  onClearGroup(): void;
}

/** The first result has a section to itself, and the second starts the section of all others. */
const SECTION_TITLES = ["Best match", "Also mentioned"];

function NoResults({ group, onClearGroup }: Omit<SearchResultsProps, "query">): ReactElement {
  return (
    <EmptyState
      icon="search-outline"
      tint="interest"
      title={group ? `No match in ${group.name}` : "No one matches that"}
      message="Try a name, a place, a hobby, or any word from a note."
    >
      {group && <Button variant="link" label="Search everyone" onPress={onClearGroup} />}
    </EmptyState>
  );
}

export function SearchResults({ query, group, onClearGroup }: SearchResultsProps): ReactElement | null {
  const { limit, extendLimit } = useGrowingLimit(query);
  const response = useSearchResponse({ query, group, limit });
  const resultCount = response?.results.length ?? 0;
  useAnnouncement(
    response && (resultCount < limit ? formatCount(resultCount, "match", "matches") : "Many matches"),
  );

  if (!response) return null;
  return (
    <ScreenList
      hasTabBar
      scrollResetKey={query}
      data={response.results}
      keyExtractor={({ person }) => person.id}
      renderItem={({ item, index }) => (
        <>
          {SECTION_TITLES[index] && (
            <SectionLabel
              title={SECTION_TITLES[index]}
              style={[styles.label, index > 0 && styles.laterLabel]}
            />
          )}
          <SearchResultRow
            result={item}
            isFirst={index <= 1}
            isLast={index === 0 || index === resultCount - 1}
          />
        </>
      )}
      onEndReached={() => extendLimit(resultCount)}
      ListEmptyComponent={
        response.isQueryTooLong ? (
          <EmptyState
            icon="search-outline"
            tint="interest"
            title="That’s a lot of words"
            message={`Search with up to ${MAX_TERM_COUNT} words at a time.`}
          />
        ) : (
          <NoResults group={group} onClearGroup={onClearGroup} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: spacing.smallGap },
  laterLabel: { marginTop: spacing.gap },
});
