import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import { personNameSchema } from "@/domain/inputSchemas";
import type { Review } from "@/domain/review/review";
import type { PersonChoice } from "@/domain/review/reviewEdits";
import { useFormSubmission } from "@/hooks/useFormSubmission";
import { usePeopleByName } from "@/state/personSummaries";

import { NewPersonRow } from "./NewPersonRow";
import { PersonOptionRow } from "../people/PersonOptionRow";
import { ListCard } from "../ui/Card";
import { FormTextField } from "../ui/FormTextField";
import { Sheet } from "../ui/sheets/Sheet";

interface SubjectFormProps {
  review: Review;
  onChoose(choice: PersonChoice): void;
}

const MAX_OPTION_COUNT = 12;

/** One field both names a new person and searches the stored ones. */
function SubjectForm({ review: { subject, draft }, onChoose }: SubjectFormProps): ReactElement {
  const initialName = subject?.type === "new" ? subject.name : (draft.extraction?.candidateName ?? "");
  const form = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(z.object({ name: personNameSchema })),
  });
  const name = useWatch({ control: form.control, name: "name" }).trim();
  const { submit } = useFormSubmission(form, (values) => onChoose({ type: "new", name: values.name }));

  // The user opened the sheet because the proposal is wrong, so its name does not filter the list.
  const query = subject && name === initialName ? "" : name;
  const people = usePeopleByName(query, MAX_OPTION_COUNT) ?? [];

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Someone new, or someone you know"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={initialName === ""}
        returnKeyType="done"
        onSubmitEditing={people.length === 0 ? submit : undefined}
      />
      <ListCard>
        <NewPersonRow caption={name === "" ? "Type their name above" : `Add ${name}`} onPress={submit} />
        {people.map((person) => (
          <PersonOptionRow
            key={person.id}
            person={person}
            onPress={() => onChoose({ type: "existing", personId: person.id })}
          />
        ))}
      </ListCard>
    </>
  );
}

export function SubjectSheet({
  review,
  onChoose,
  onClose,
}: SubjectFormProps & { onClose(): void }): ReactElement {
  function handleChoose(choice: PersonChoice): void {
    onClose();
    onChoose(choice);
  }

  return (
    <Sheet title="Who is this note about?" onClose={onClose}>
      <SubjectForm review={review} onChoose={handleChoose} />
    </Sheet>
  );
}
