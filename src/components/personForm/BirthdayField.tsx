import { type ReactElement, useState } from "react";

import type { Birthday } from "@/domain/people/birthday";
import { useDateFormatter } from "@/state/dates";

import { BirthdaySheet } from "../people/BirthdaySheet";
import { DETAIL_KINDS } from "../ui/detailKinds";
import { SelectField } from "../ui/TextField";

interface BirthdayFieldProps {
  birthday: Birthday | null;
  onChange(birthday: Birthday | null): void;
}

export function BirthdayField({ birthday, onChange }: BirthdayFieldProps): ReactElement {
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
        placeholder="Optional"
        icon={DETAIL_KINDS.birthday.icon}
        value={birthday && formatBirthday(birthday)}
        isExpanded={isEditing}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BirthdaySheet
          title="Birthday"
          initialBirthday={birthday}
          secondaryAction={birthday ? { label: "Remove birthday", onPress: removeBirthday } : undefined}
          onSubmit={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
