import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useGroups } from "@/state/groups";
import { spacing } from "@/theme/layout";

import { GroupFilter } from "./GroupFilter";
import { NearestEventCard } from "./NearestEventCard";
import { PersonList } from "./PersonList";
import { EmptyGroup } from "../../groups/EmptyGroup";
import { DraftsCard } from "../../notes/DraftsCard";
import { UnassignedNotesCard } from "../../notes/UnassignedNotesCard";
import { SearchResults } from "../../search/SearchResults";
import { Button } from "../../ui/Button";
import { SearchField } from "../../ui/SearchField";
import { SectionLabel } from "../../ui/SectionLabel";

/** The search field, the group filter, and either the search results or everyone. */
export function PeopleBrowser(): ReactElement {
  const groups = useGroups() ?? [];
  const [query, setQuery] = useState("");
  const [groupId, setGroupId] = useState<string | null>(null);
  const group = groups.find(({ id }) => id === groupId);

  const overview = (
    <View style={styles.overview}>
      <DraftsCard />
      <UnassignedNotesCard />
      <NearestEventCard />
      <SectionLabel title="Recently seen" />
    </View>
  );
  const emptyGroup = group && (
    <EmptyGroup>
      <Button
        variant="link"
        label="Add people"
        onPress={() => router.navigate(`/groups/${group.id}/members`)}
      />
    </EmptyGroup>
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search people"
          placeholder="A name, or anything you remember"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {groups.length > 0 && (
        <GroupFilter groups={groups} selectedId={group?.id ?? null} onSelect={setGroupId} />
      )}
      {query.trim() === "" ? (
        <PersonList hasTabBar group={group} header={group ? undefined : overview} emptyState={emptyGroup} />
      ) : (
        <SearchResults query={query} group={group} onClearGroup={() => setGroupId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing.gap },
  overview: { gap: spacing.gap, paddingBottom: spacing.smallGap },
});
