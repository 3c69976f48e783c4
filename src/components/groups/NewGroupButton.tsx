import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { groupNameSchema } from "@/domain/inputSchemas";
import { useCreateGroup } from "@/state/groups";
import { useHasPeople } from "@/state/peopleList";

import { IconButton } from "../ui/IconButton";
import { TextSheet } from "../ui/sheets/TextSheet";

export function NewGroupButton(): ReactElement {
  const createGroup = useCreateGroup({ errorDisplay: "inline" });
  const hasPeople = useHasPeople();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function createGroupAndChooseMembers(name: string): Promise<void> {
    const group = await createGroup.mutateAsync(name);
    if (hasPeople) router.navigate(`/groups/${group.id}/members`);
  }

  return (
    <>
      <IconButton icon="add" label="New group" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <TextSheet
          title="New group"
          label="Group name"
          placeholder="Like “Book club”"
          submitLabel="Create group"
          schema={groupNameSchema}
          onSubmit={createGroupAndChooseMembers}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
