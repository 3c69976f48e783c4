import { type ReactElement, useState } from "react";

import type { PersonDetail } from "@/domain/people/personDetail";
import { computePersonChanges, type PersonFormValues, toPersonFormValues } from "@/domain/people/personForm";
import { navigateBack } from "@/hooks/navigation";
import { useEditPerson } from "@/state/personDetail";

import { PersonFormScreen } from "./PersonFormScreen";

export function EditPersonScreen({ detail }: { detail: PersonDetail }): ReactElement {
  const editPerson = useEditPerson();
  // A sync can change `detail` while the form is open. The user's changes are relative to what they first saw.
  const [initialValues] = useState(() => toPersonFormValues(detail));

  async function saveChanges(values: PersonFormValues): Promise<string> {
    const personId = detail.person.id;
    await editPerson.mutateAsync({ personId, ...computePersonChanges(initialValues, values) });
    return personId;
  }

  return (
    <PersonFormScreen
      title="Edit person"
      initialValues={initialValues}
      onSubmit={saveChanges}
      onSaved={navigateBack}
    />
  );
}
