import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { getGivenName } from "@/domain/people/names";

import { PersonOverview } from "./PersonOverview";
import { type PersonSheetName, PersonSheets, type PersonSheetsProps } from "./PersonSheets";
import { NoteSheets, type OpenNoteSheet } from "../notes/NoteSheets";
import { TimelineNote } from "../notes/TimelineNote";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Screen, ScreenFooter } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScreenList } from "../ui/ScreenList";

type PersonDetailScreenProps = Pick<PersonSheetsProps, "detail" | "onMerge" | "onDelete">;

export function PersonDetailScreen({ detail, onMerge, onDelete }: PersonDetailScreenProps): ReactElement {
  const { person, notes } = detail;
  const [sheetName, setSheetName] = useState<PersonSheetName | null>(null);
  const [noteSheet, setNoteSheet] = useState<OpenNoteSheet | null>(null);

  return (
    <Screen
      header={
        <ScreenHeader hasBackButton>
          <IconButton icon="alarm-outline" label="Add reminder" onPress={() => setSheetName("addReminder")} />
          <IconButton
            icon="create-outline"
            label="Edit"
            onPress={() => router.navigate(`/people/${person.id}/edit`)}
          />
          <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setSheetName("menu")} />
        </ScreenHeader>
      }
    >
      <ScreenList
        data={notes}
        keyExtractor={({ id }) => id}
        renderItem={({ item: note, index }) => (
          <TimelineNote
            note={note}
            isNewest={index === 0}
            onOpenMenu={() => setNoteSheet({ name: "menu", note })}
          />
        )}
        ListHeaderComponent={<PersonOverview detail={detail} onOpenSheet={setSheetName} />}
      />
      <ScreenFooter>
        <Button
          icon="mic"
          label={`Record about ${getGivenName(person.name)}`}
          onPress={() => router.navigate({ pathname: "/record", params: { personId: person.id } })}
        />
      </ScreenFooter>
      <PersonSheets
        detail={detail}
        sheetName={sheetName}
        onChange={setSheetName}
        onMerge={onMerge}
        onDelete={onDelete}
      />
      {noteSheet && <NoteSheets sheet={noteSheet} owner={person} onChange={setNoteSheet} />}
    </Screen>
  );
}
