import type { ReactElement } from "react";

import { getGivenName } from "@/domain/people/names";
import { usePersonSummary } from "@/state/personSummaries";

import { Text } from "../ui/Text";

/** Explains why a reminder that the user is about to save will not appear. */
export function PausedRemindersNotice({ personId }: { personId: string | null }): ReactElement | null {
  const person = usePersonSummary(personId);
  if (!person?.remindersPaused) return null;
  return (
    <Text variant="caption" color="textSecondary">
      Reminders about {getGivenName(person.name)} are paused. This one waits until you resume them.
    </Text>
  );
}
