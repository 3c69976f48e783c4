import { uniqBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import type { PersonDetail } from "@/domain/people/personDetail";
import { findMergeConflicts, type MergeChoices, mergePersonRecords } from "@/domain/people/personMerge";
import { useFormSubmission } from "@/hooks/useFormSubmission";

import { MergedPersonCard } from "./MergedPersonCard";
import { MergeQuestion } from "./MergeQuestion";
import { SheetFormActions } from "../ui/sheets/SheetFormActions";
import { Text } from "../ui/Text";

interface MergeFormProps {
  pair: readonly [PersonDetail, PersonDetail];
  onSubmit(choices: MergeChoices): Promise<void>;
}

export function MergeForm({ pair, onSubmit }: MergeFormProps): ReactElement {
  const form = useForm<{ choices: MergeChoices }>({ defaultValues: { choices: {} } });
  const choices = useWatch({ control: form.control, name: "choices" });
  const submission = useFormSubmission(form, (values) => onSubmit(values.choices));
  const groups = uniqBy([...pair[0].groups, ...pair[1].groups], ({ id }) => id);

  return (
    <>
      <MergedPersonCard records={mergePersonRecords(pair, choices)} groups={groups} />
      {findMergeConflicts(pair).map((field) => (
        <MergeQuestion
          key={field}
          field={field}
          pair={pair}
          chosenPersonId={choices[field] ?? pair[0].person.id}
          onChoose={(personId) => form.setValue("choices", { ...choices, [field]: personId })}
        />
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        Every note is kept. A merge can’t be undone.
      </Text>
      <SheetFormActions submission={submission} submitLabel="Merge" />
    </>
  );
}
