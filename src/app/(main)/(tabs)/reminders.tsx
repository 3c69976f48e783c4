import { type ReactElement, useState } from "react";

import { ReminderList } from "@/components/reminders/ReminderList";
import { ReminderSheet } from "@/components/reminders/ReminderSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useReminderPages } from "@/hooks/reminders/useReminderPages";

export default function RemindersRoute(): ReactElement {
  const pages = useReminderPages();
  const [isAdding, setIsAdding] = useState(false);
  const todayCount = pages?.week[0]?.reminderCount;

  return (
    <Screen
      header={
        <ScreenHeader title="Reminders" overline={todayCount ? `${todayCount} for today` : "Coming up"}>
          <IconButton icon="add" label="Add reminder" onPress={() => setIsAdding(true)} />
        </ScreenHeader>
      }
    >
      {pages && <ReminderList pages={pages} onAdd={() => setIsAdding(true)} />}
      {isAdding && <ReminderSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
