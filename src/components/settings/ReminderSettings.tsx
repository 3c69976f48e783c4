import { type ReactElement, useState } from "react";

import { toLocalInstant } from "@/domain/dates/calendarDate";
import type { Settings } from "@/domain/settings/settings";
import { formatLeadTime } from "@/domain/settings/settingsText";
import { useDateFormatter } from "@/state/dates";
import { useUpdateSettings } from "@/state/settings";

import { LeadTimeSheet } from "./LeadTimeSheet";
import { ReminderTimePicker } from "./ReminderTimePicker";
import { ValueRow } from "./ValueRow";
import { ListCard } from "../ui/Card";
import { SectionLabel } from "../ui/SectionLabel";

/** No time zone changed its offset on this date, so every time of day exists on it. */
const REFERENCE_DATE = "2024-01-15";

export function ReminderSettings({ settings }: { settings: Settings }): ReactElement {
  const { formatTime } = useDateFormatter();
  const updateSettings = useUpdateSettings();
  const [openEditor, setOpenEditor] = useState<"leadTime" | "reminderTime" | null>(null);
  const reminderInstant = toLocalInstant(REFERENCE_DATE, settings.reminderTime);

  return (
    <>
      <SectionLabel title="Reminders" />
      <ListCard>
        <ValueRow
          icon="gift-outline"
          title="Birthday lead time"
          value={formatLeadTime(settings.birthdayLeadDays)}
          onPress={() => setOpenEditor("leadTime")}
        />
        <ValueRow
          icon="time-outline"
          title="Time of day"
          value={formatTime(reminderInstant)}
          onPress={() => setOpenEditor("reminderTime")}
        />
      </ListCard>
      {openEditor === "leadTime" && (
        <LeadTimeSheet selectedDayCount={settings.birthdayLeadDays} onClose={() => setOpenEditor(null)} />
      )}
      {openEditor === "reminderTime" && (
        <ReminderTimePicker
          initialValue={reminderInstant}
          onSave={(reminderTime) => updateSettings.mutate({ reminderTime })}
          onClose={() => setOpenEditor(null)}
        />
      )}
    </>
  );
}
