import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMemberSelection } from "@/hooks/groups/useMemberSelection";
import { navigateBack } from "@/hooks/navigation";
import { useGrowingLimit } from "@/hooks/useGrowingLimit";
import type { GroupSummary } from "@/services/groups/listGroupSummaries";
import { useUpdateMemberships } from "@/state/groups";
import { usePeopleByName } from "@/state/personSummaries";
import { spacing } from "@/theme/layout";

import { PersonOptionRow } from "../people/PersonOptionRow";
import { Button } from "../ui/Button";
import { getSegmentPosition, ListCardSegment } from "../ui/Card";
import { CheckMark } from "../ui/Checkbox";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScreenList } from "../ui/ScreenList";
import { SearchField } from "../ui/SearchField";
import { StickyFooter } from "../ui/StickyFooter";
import { UnsavedChangesGuard } from "../ui/UnsavedChangesGuard";

export function MemberEditor({ group }: { group: GroupSummary }): ReactElement {
  const [query, setQuery] = useState("");
  const { limit, extendLimit } = useGrowingLimit(query);
  const people = usePeopleByName(query, limit);
  const personCount = people?.length ?? 0;
  const { isMemberByPersonId, hasChanges, selectedCount, isSelected, togglePerson } =
    useMemberSelection(group);
  const { mutate: updateMemberships, isPending, isSuccess } = useUpdateMemberships();

  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);

  return (
    <Screen header={<ScreenHeader hasBackButton overline={group.name} title="Members" />}>
      <View style={styles.search}>
        <SearchField
          label="Search by name"
          placeholder="Search by name"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ScreenList
        scrollResetKey={query}
        data={people}
        keyExtractor={({ id }) => id}
        renderItem={({ item: person, index }) => (
          <ListCardSegment {...getSegmentPosition(index, personCount)}>
            <PersonOptionRow
              person={person}
              role="checkbox"
              aria-checked={isSelected(person)}
              onPress={() => togglePerson(person)}
              trailing={<CheckMark key={person.id} isChecked={isSelected(person)} />}
            />
          </ListCardSegment>
        )}
        onEndReached={() => extendLimit(personCount)}
        ListEmptyComponent={
          people && (
            <EmptyState
              icon="people-outline"
              title={query === "" ? "No people yet" : "No one by that name"}
              message="Record a note about someone, and they’ll appear here."
            />
          )
        }
      />
      <StickyFooter>
        <Button
          label={hasChanges && !isSuccess ? `Save · ${selectedCount} selected` : "Save"}
          disabled={isPending || isSuccess}
          onPress={() => updateMemberships({ group, isMemberByPersonId })}
        />
      </StickyFooter>
      <UnsavedChangesGuard hasUnsavedChanges={hasChanges && !isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing.gap },
});
