import { difference } from "es-toolkit";
import type { ReactElement } from "react";

import type { DetailEdit } from "@/domain/review/reviewEdits";

import { GroupSelector } from "../groups/GroupSelector";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/sheets/Sheet";

interface GroupsSheetProps {
  selectedNames: readonly string[];
  onEdit(edit: DetailEdit): void;
  onClose(): void;
}

export function GroupsSheet({ selectedNames, onEdit, onClose }: GroupsSheetProps): ReactElement {
  function handleChange(nextNames: string[]): void {
    for (const text of difference(selectedNames, nextNames))
      onEdit({ previous: { kind: "group", text }, next: null });
    for (const text of difference(nextNames, selectedNames))
      onEdit({ previous: null, next: { kind: "group", text } });
  }

  return (
    <Sheet title="Add to groups" onClose={onClose}>
      <GroupSelector selectedNames={selectedNames} onChange={handleChange} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
