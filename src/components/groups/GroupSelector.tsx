import { uniqBy } from "es-toolkit";
import { type ReactElement, useState } from "react";

import { groupNameSchema } from "@/domain/inputSchemas";
import { normalizeText } from "@/domain/text/normalizeText";
import { useGroups } from "@/state/groups";

import { GroupDot } from "./GroupTag";
import { AddChip, ChipList, ChoiceChip } from "../ui/Chip";
import { TextSheet } from "../ui/sheets/TextSheet";

interface GroupSelectorProps {
  /** Names rather than ids, so a new group is created only when the caller saves (see `findOrInsertGroups`). */
  selectedNames: readonly string[];
  onChange(selectedNames: string[]): void;
}

export function GroupSelector({ selectedNames, onChange }: GroupSelectorProps): ReactElement {
  const groups = useGroups() ?? [];
  const [isAddingGroup, setIsAddingGroup] = useState(false);
  const selectedOptions = selectedNames.map((name) => ({ id: undefined, name }));
  const options = uniqBy([...groups, ...selectedOptions], ({ name }) => normalizeText(name));

  return (
    <ChipList>
      {options.map(({ id, name }) => {
        const otherNames = selectedNames.filter(
          (selectedName) => normalizeText(selectedName) !== normalizeText(name),
        );
        const isSelected = otherNames.length < selectedNames.length;
        return (
          <ChoiceChip
            key={name}
            role="checkbox"
            label={name}
            leading={<GroupDot groupId={id} />}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherNames : [...otherNames, name])}
          />
        );
      })}
      <AddChip label="New group" accessibilityLabel="New group" onPress={() => setIsAddingGroup(true)} />
      {isAddingGroup && (
        <TextSheet
          title="New group"
          label="Group name"
          schema={groupNameSchema}
          submitLabel="Add group"
          onSubmit={(name) => onChange(uniqBy([...selectedNames, name], normalizeText))}
          onClose={() => setIsAddingGroup(false)}
        />
      )}
    </ChipList>
  );
}
