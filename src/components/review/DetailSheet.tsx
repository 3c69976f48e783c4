import type { ReactElement } from "react";

import { DETAIL_KIND_NAMES, formatAddDetailLabel } from "@/domain/review/detailText";
import type { DetailKind, ReviewDetail } from "@/domain/review/reviewDetail";
import { DETAIL_TEXT_SCHEMAS } from "@/domain/review/validateDetail";

import { BirthdaySheet } from "../people/BirthdaySheet";
import { DatedTextSheet } from "../ui/sheets/DatedTextSheet";
import { TextSheet } from "../ui/sheets/TextSheet";

interface DetailSheetProps {
  kind: DetailKind;
  /** Null adds a detail. */
  detail: ReviewDetail | null;
  /** Receives null when the user cleared an optional text. */
  onSubmit(detail: ReviewDetail | null): Promise<void>;
  onClose(): void;
}

const PLACEHOLDERS: Record<Exclude<DetailKind, "birthday">, string> = {
  nickname: "What you call them",
  howWeMet: "Where, or through whom",
  interest: "Something they love",
  trip: "Where they’re going",
  milestone: "A new job, a wedding, an exam",
  followup: "What you’d like to do",
  fact: "Something to remember",
  group: "Family, work, an event",
};

export function DetailSheet({ kind, detail, onSubmit, onClose }: DetailSheetProps): ReactElement {
  const label = DETAIL_KIND_NAMES[kind];
  const sheetProps = { title: detail ? `Edit ${label.toLowerCase()}` : formatAddDetailLabel(kind), onClose };

  if (kind === "birthday") {
    return (
      <BirthdaySheet
        {...sheetProps}
        initialBirthday={detail?.kind === "birthday" ? detail.birthday : null}
        onSubmit={(birthday) => onSubmit({ kind, birthday })}
      />
    );
  }

  const formProps = { ...sheetProps, label, placeholder: PLACEHOLDERS[kind], submitLabel: "Done" };
  if (kind === "followup" || kind === "trip" || kind === "milestone") {
    return (
      <DatedTextSheet
        {...formProps}
        initialValue={detail && "date" in detail ? { text: detail.text, date: detail.date } : undefined}
        isDateOptional={kind === "followup"}
        onSubmit={({ text, date }) =>
          onSubmit(date ? { kind, text, date } : { kind: "followup", text, date })
        }
      />
    );
  }
  return (
    <TextSheet
      {...formProps}
      initialText={detail && "text" in detail ? detail.text : ""}
      schema={DETAIL_TEXT_SCHEMAS[kind]}
      autoCapitalize={kind === "interest" ? "none" : "sentences"}
      multiline={kind === "fact"}
      onSubmit={(text) => onSubmit(text === "" ? null : { kind, text })}
    />
  );
}
