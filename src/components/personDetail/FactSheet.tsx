import type { ReactElement } from "react";

import { factTextSchema, interestSchema } from "@/domain/inputSchemas";
import type { Fact } from "@/domain/records/records";
import { useAddFact, useEditFact } from "@/state/facts";

import { TextSheet } from "../ui/sheets/TextSheet";

interface FactSheetProps {
  personId: string;
  kind: Fact["kind"];
  /** Without it, the sheet adds a fact. */
  fact?: Fact;
  /** Called after `onClose`. */
  onDelete(fact: Fact): void;
  onClose(): void;
}

const INTEREST_OPTIONS = {
  noun: "interest",
  label: "Interest",
  placeholder: "Like “ceramics”",
  autoCapitalize: "none",
  schema: interestSchema,
} as const;

const FACT_OPTIONS = {
  noun: "fact",
  label: "Fact",
  placeholder: "Like “Has a greyhound called Pixel”",
  multiline: true,
  schema: factTextSchema,
} as const;

export function FactSheet({ personId, kind, fact, onDelete, onClose }: FactSheetProps): ReactElement {
  const addFact = useAddFact();
  const editFact = useEditFact();
  const { noun, ...fieldProps } = kind === "interest" ? INTEREST_OPTIONS : FACT_OPTIONS;

  if (!fact) {
    return (
      <TextSheet
        {...fieldProps}
        title={`New ${noun}`}
        onSubmit={(text) => addFact.mutateAsync({ personId, noteId: null, kind, text })}
        onClose={onClose}
      />
    );
  }
  return (
    <TextSheet
      {...fieldProps}
      title={`Edit ${noun}`}
      initialText={fact.text}
      secondaryAction={{
        label: `Delete ${noun}`,
        onPress() {
          onClose();
          onDelete(fact);
        },
      }}
      onSubmit={(text) => editFact.mutateAsync({ id: fact.id, text })}
      onClose={onClose}
    />
  );
}
