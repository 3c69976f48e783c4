import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ContactSelection } from "@/hooks/contacts/useContactSelection";
import { spacing } from "@/theme/layout";

import { Button } from "../ui/Button";
import { ChipList, ChoiceChip } from "../ui/Chip";
import { SearchField } from "../ui/SearchField";

export function ContactFilterBar({ selection }: { selection: ContactSelection }): ReactElement {
  const { filter, setFilter, visibleMatches, selectedIds, canSelectMore } = selection;
  const canDeselect = !canSelectMore && visibleMatches.some(({ contact }) => selectedIds.has(contact.id));
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search contacts"
        placeholder="Search contacts"
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
      />
      <ChipList style={styles.options}>
        <ChoiceChip
          role="checkbox"
          isFilter
          label="Only with birthdays"
          isSelected={filter.requiresBirthday}
          onPress={() => setFilter({ ...filter, requiresBirthday: !filter.requiresBirthday })}
        />
        {canDeselect ? (
          <Button variant="link" label="Deselect all" onPress={selection.deselectAll} />
        ) : (
          <Button variant="link" label="Select all" disabled={!canSelectMore} onPress={selection.selectAll} />
        )}
      </ChipList>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.gap, marginBottom: -5 },
  options: { justifyContent: "space-between" },
});
