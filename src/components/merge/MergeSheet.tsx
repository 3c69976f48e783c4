import { type ReactElement, useState } from "react";

import { getGivenName } from "@/domain/people/names";
import type { PersonDetail } from "@/domain/people/personDetail";
import type { MergePeopleInput } from "@/services/people/mergePeople";
import { usePersonDetail } from "@/state/personDetail";

import { MergeForm } from "./MergeForm";
import { PersonPicker } from "../people/PersonPickerSheet";
import { Sheet } from "../ui/sheets/Sheet";
import { Text } from "../ui/Text";

interface MergeSheetProps {
  detail: PersonDetail;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onMerge(input: MergePeopleInput): Promise<void>;
  onClose(): void;
}

/** Asks who the duplicate is, and then previews the merged person. */
export function MergeSheet({ detail, onMerge, onClose }: MergeSheetProps): ReactElement {
  const [otherPersonId, setOtherPersonId] = useState<string | null>(null);
  const otherDetail = usePersonDetail(otherPersonId);
  const { id: personId, name } = detail.person;

  if (!otherDetail) {
    return (
      <Sheet key="picker" title={`Merge ${getGivenName(name)} with…`} onClose={onClose}>
        <Text color="textSecondary">
          Choose the other entry for the same person. You’ll see the result first.
        </Text>
        <PersonPicker excludedIds={[personId]} onSelect={({ id }) => setOtherPersonId(id)} />
      </Sheet>
    );
  }
  return (
    <Sheet key="preview" title="Merge into one person?" onClose={onClose}>
      <MergeForm
        pair={[detail, otherDetail]}
        onSubmit={async (choices) => {
          await onMerge({ personId, otherPersonId: otherDetail.person.id, choices });
          onClose();
        }}
      />
    </Sheet>
  );
}
