import type { ReactElement } from "react";

import { BIRTHDAY_LEAD_DAY_OPTIONS } from "@/domain/settings/settings";
import { formatLeadTimeOption } from "@/domain/settings/settingsText";
import { useUpdateSettings } from "@/state/settings";

import { ListCard } from "../ui/Card";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Sheet } from "../ui/sheets/Sheet";
import { Text } from "../ui/Text";

interface LeadTimeSheetProps {
  selectedDayCount: number;
  onClose(): void;
}

export function LeadTimeSheet({ selectedDayCount, onClose }: LeadTimeSheetProps): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <Sheet title="Birthday lead time" onClose={onClose}>
      <Text color="textSecondary">How early would you like to hear about a birthday?</Text>
      <ListCard>
        {BIRTHDAY_LEAD_DAY_OPTIONS.map((dayCount) => (
          <ChoiceRow
            key={dayCount}
            isSelected={dayCount === selectedDayCount}
            title={formatLeadTimeOption(dayCount)}
            onPress={() => updateSettings.mutate({ birthdayLeadDays: dayCount }, { onSuccess: onClose })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
