import { router } from "expo-router";
import type { ReactElement } from "react";

import { PersonFormScreen } from "@/components/personForm/PersonFormScreen";
import { EMPTY_PERSON_FORM_VALUES } from "@/domain/people/personForm";
import { useCreatePerson } from "@/state/personDetail";

export default function NewPersonRoute(): ReactElement {
  const createPerson = useCreatePerson();
  return (
    <PersonFormScreen
      title="New person"
      initialValues={EMPTY_PERSON_FORM_VALUES}
      onSubmit={createPerson.mutateAsync}
      onSaved={(personId) => router.replace(`/people/${personId}`)}
    />
  );
}
