import { type ReactElement, useState } from "react";

import { getGivenName } from "@/domain/people/names";
import { formatBirthdayCaption } from "@/domain/people/personDetailText";
import type { Person } from "@/domain/records/records";
import { useDateFormatter, useToday } from "@/state/dates";
import { useSaveBirthday, useUpdatePerson } from "@/state/personDetail";
import { useShowToast } from "@/state/toasts";

import { SummaryTile } from "./SummaryTile";
import { BirthdaySheet } from "../people/BirthdaySheet";

export function BirthdayTile({ person }: { person: Person }): ReactElement {
  const { id: personId, name, birthday, remindersPaused } = person;
  const today = useToday();
  const { formatBirthday } = useDateFormatter();
  const saveBirthday = useSaveBirthday();
  const updatePerson = useUpdatePerson();
  const showToast = useShowToast();
  const [isEditing, setIsEditing] = useState(false);

  function removeBirthday(): void {
    setIsEditing(false);
    const action = { label: "Undo", onPress: () => updatePerson.mutate({ personId, birthday }) };
    updatePerson.mutate(
      { personId, birthday: null },
      { onSuccess: () => showToast({ message: "Birthday removed", action }) },
    );
  }

  return (
    <>
      {birthday ? (
        <SummaryTile
          overline="Birthday"
          title={formatBirthday(birthday)}
          caption={remindersPaused ? undefined : formatBirthdayCaption(birthday, today)}
          onPress={() => setIsEditing(true)}
        />
      ) : (
        <SummaryTile
          overline="Birthday"
          icon="add-circle-outline"
          title="Add birthday"
          caption="The year is optional"
          accessibilityLabel="Add birthday"
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <BirthdaySheet
          title={`${getGivenName(name)}’s birthday`}
          initialBirthday={birthday}
          secondaryAction={birthday ? { label: "Remove birthday", onPress: removeBirthday } : undefined}
          onSubmit={(newBirthday) => saveBirthday.mutateAsync({ personId, birthday: newBirthday })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
