import { type ReactElement, useState } from "react";

import type { Birthday } from "@/domain/people/birthday";
import { useDateFormatter } from "@/state/dates";

import { BirthdaySheet } from "./BirthdaySheet";
import { DETAIL_KINDS } from "../ui/detailKinds";
import { SelectField } from "../ui/TextField";

interface BirthdayFieldProps {
  birthday: Birthday | null;
  /** Receives null only when `isOptional` is set. */
  onChange(birthday: Birthday | null): void;
  isOptional?: boolean;
  error?: string;
}

export function BirthdayField({ birthday, onChange, isOptional, error }: BirthdayFieldProps): ReactElement {
  const { formatBirthday } = useDateFormatter();
  const [isEditing, setIsEditing] = useState(false);

  function removeBirthday(): void {
    setIsEditing(false);
    onChange(null);
  }

  return (
    <>
      <SelectField
        label="Birthday"
        placeholder={isOptional ? "Optional" : "Enter the day and month"}
        icon={DETAIL_KINDS.birthday.icon}
        value={birthday && formatBirthday(birthday)}
        error={error}
        isExpanded={isEditing}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BirthdaySheet
          title="Birthday"
          initialBirthday={birthday}
          secondaryAction={
            isOptional && birthday ? { label: "Remove birthday", onPress: removeBirthday } : undefined
          }
          onSubmit={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
