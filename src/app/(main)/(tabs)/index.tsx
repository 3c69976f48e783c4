import type { ReactElement } from "react";

import { AddPersonButton } from "@/components/people/list/AddPersonButton";
import { NoPeople } from "@/components/people/list/NoPeople";
import { PeopleBrowser } from "@/components/people/list/PeopleBrowser";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useDateFormatter, useToday } from "@/state/dates";
import { useHasPeople } from "@/state/peopleList";

export default function PeopleRoute(): ReactElement {
  const today = useToday();
  const { formatLongDate } = useDateFormatter();
  const hasPeople = useHasPeople();
  const header = (
    <ScreenHeader overline={formatLongDate(today)} title="People">
      <AddPersonButton />
    </ScreenHeader>
  );

  if (hasPeople === undefined) return <Screen />;
  if (!hasPeople) {
    return (
      <ScrollScreen hasTabBar header={header}>
        <NoPeople />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <PeopleBrowser />
    </Screen>
  );
}
