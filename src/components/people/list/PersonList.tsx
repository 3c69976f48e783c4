import type { ReactElement } from "react";

import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { useGrowingLimit } from "@/hooks/useGrowingLimit";
import { usePeopleList } from "@/state/peopleList";

import { PersonRow } from "./PersonRow";
import { getSegmentPosition } from "../../ui/Card";
import { ScreenList } from "../../ui/ScreenList";

interface PersonListProps {
  group?: VisibleGroup;
  header?: ReactElement;
  emptyState?: ReactElement;
  hasTabBar?: boolean;
}

export function PersonList({ group, header, emptyState, hasTabBar }: PersonListProps): ReactElement {
  const { limit, extendLimit } = useGrowingLimit(group?.id);
  const loadedItems = usePeopleList({ group, limit });
  const items = loadedItems ?? [];
  return (
    <ScreenList
      hasTabBar={hasTabBar}
      scrollResetKey={group?.id}
      data={items}
      keyExtractor={({ person }) => person.id}
      renderItem={({ item, index }) => <PersonRow item={item} {...getSegmentPosition(index, items.length)} />}
      onEndReached={() => extendLimit(items.length)}
      ListHeaderComponent={header}
      ListEmptyComponent={loadedItems && emptyState}
    />
  );
}
