import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PersonDetail } from "@/domain/people/personDetail";
import { spacing } from "@/theme/layout";

import { BeforeYouMeetCard } from "./BeforeYouMeetCard";
import { BirthdayTile } from "./BirthdayTile";
import { ComingUpTile } from "./ComingUpTile";
import { KeepInTouchCard } from "./KeepInTouchCard";
import { PersonProfile } from "./PersonProfile";
import type { PersonSheetName } from "./PersonSheets";
import { Banner } from "../ui/Banner";
import { SectionLabel } from "../ui/SectionLabel";

interface PersonOverviewProps {
  detail: PersonDetail;
  onOpenSheet(sheetName: PersonSheetName): void;
}

/** Everything above the first note. */
export function PersonOverview({ detail, onOpenSheet }: PersonOverviewProps): ReactElement {
  const { person, notes } = detail;
  return (
    <View style={styles.overview}>
      <PersonProfile detail={detail} onPressPhoto={() => onOpenSheet("photo")} />
      <View style={styles.tiles}>
        <BirthdayTile person={person} />
        <ComingUpTile detail={detail} onOpenSheet={onOpenSheet} />
      </View>
      <KeepInTouchCard detail={detail} onPress={() => onOpenSheet("keepInTouch")} />
      {/* A paused person may have died. */}
      <SectionLabel title={person.remindersPaused ? "To remember" : "Before you meet"} />
      <BeforeYouMeetCard detail={detail} />
      <SectionLabel title="Notes" />
      {notes.length === 0 && (
        <Banner
          icon="mic-outline"
          tint="name"
          title="No notes yet"
          message="Record one after you next see each other, and it will be here."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.gap },
  tiles: { flexDirection: "row", gap: 10 },
});
