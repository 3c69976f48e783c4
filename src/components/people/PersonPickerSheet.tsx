import { type ReactElement, useState } from "react";

import type { PersonSummary } from "@/domain/people/personSummary";
import { usePeopleByName } from "@/state/personSummaries";

import { PersonOptionRow } from "./PersonOptionRow";
import { ListCard } from "../ui/Card";
import { SearchField } from "../ui/SearchField";
import { Sheet, type SheetProps } from "../ui/sheets/Sheet";
import { Text } from "../ui/Text";

interface PersonPickerProps {
  excludedIds?: readonly string[];
  onSelect(person: PersonSummary): void;
}

const MAX_OPTION_COUNT = 20;

/** The most recently seen people, with a search field for the rest. */
export function PersonPicker({ excludedIds = [], onSelect }: PersonPickerProps): ReactElement {
  const [query, setQuery] = useState("");
  const people = usePeopleByName(query, MAX_OPTION_COUNT);
  const options = people?.filter(({ id }) => !excludedIds.includes(id)) ?? [];

  return (
    <>
      <SearchField
        label="Search by name"
        placeholder="Search by name"
        value={query}
        onChangeText={setQuery}
      />
      {options.length > 0 && (
        <ListCard>
          {options.map((person) => (
            <PersonOptionRow key={person.id} person={person} onPress={() => onSelect(person)} />
          ))}
        </ListCard>
      )}
      {people && options.length === 0 && (
        <Text color="textSecondary" align="center">
          {query === "" ? "No one to choose from yet." : "No one by that name."}
        </Text>
      )}
      {people?.length === MAX_OPTION_COUNT && (
        <Text variant="caption" color="textSecondary" align="center">
          Type a name to find anyone else.
        </Text>
      )}
    </>
  );
}

/** `onSelect` is called after `onClose`. */
export function PersonPickerSheet({
  title,
  excludedIds,
  onSelect,
  onClose,
}: SheetProps & PersonPickerProps): ReactElement {
  function handleSelect(person: PersonSummary): void {
    onClose();
    onSelect(person);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <PersonPicker excludedIds={excludedIds} onSelect={handleSelect} />
    </Sheet>
  );
}
