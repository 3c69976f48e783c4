import { type ReactElement, useState } from "react";

import { groupNameSchema } from "@/domain/inputSchemas";
import type { GroupSummary } from "@/services/groups/listGroupSummaries";
import { useDeleteGroup, useRenameGroup } from "@/state/groups";

import { IconButton } from "../ui/IconButton";
import { ConfirmSheet } from "../ui/sheets/ConfirmSheet";
import { MenuSheet } from "../ui/sheets/MenuSheet";
import { TextSheet } from "../ui/sheets/TextSheet";

interface GroupMenuButtonProps {
  group: GroupSummary;
  variant: "glass" | "plain";
  onDelete?(): void;
}

export function GroupMenuButton({ group, variant, onDelete }: GroupMenuButtonProps): ReactElement {
  const renameGroup = useRenameGroup();
  const deleteGroup = useDeleteGroup();
  const [openSheet, setOpenSheet] = useState<"menu" | "rename" | "delete" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function handleDelete(): void {
    deleteGroup.mutate(group);
    onDelete?.();
  }

  return (
    <>
      <IconButton
        variant={variant}
        icon="ellipsis-horizontal"
        label={`More for ${group.name}`}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <MenuSheet
          title={group.name}
          onClose={closeSheet}
          items={[
            { icon: "create-outline", title: "Rename", onPress: () => setOpenSheet("rename") },
            {
              icon: "trash-outline",
              title: "Delete",
              isDestructive: true,
              onPress: () => setOpenSheet("delete"),
            },
          ]}
        />
      )}
      {openSheet === "rename" && (
        <TextSheet
          title="Rename group"
          label="Group name"
          initialText={group.name}
          schema={groupNameSchema}
          onSubmit={(name) => renameGroup.mutateAsync({ group, name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <ConfirmSheet
          isDestructive
          title={`Delete “${group.name}”?`}
          message="Only the group goes. Everyone in it stays, with all their notes."
          confirmLabel="Delete group"
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
