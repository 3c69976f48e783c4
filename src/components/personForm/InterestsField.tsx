import { without } from "es-toolkit";
import type { ReactElement } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { getEnteredInterests, type PersonFormValues } from "@/domain/people/personForm";
import { spacing } from "@/theme/layout";

import { Chip, ChipList } from "../ui/Chip";
import { FormTextField } from "../ui/FormTextField";
import { IconButton } from "../ui/IconButton";

export function InterestsField({ form }: { form: UseFormReturn<PersonFormValues> }): ReactElement {
  const interests = useController({ control: form.control, name: "interests" }).field;

  async function addPendingInterest(): Promise<void> {
    if (!(await form.trigger("pendingInterest"))) return;
    interests.onChange(getEnteredInterests(form.getValues()));
    form.resetField("pendingInterest");
  }

  return (
    <View style={styles.field}>
      {interests.value.length > 0 && (
        <ChipList>
          {interests.value.map((interest) => (
            <Chip
              key={interest}
              label={interest}
              onRemove={() => interests.onChange(without(interests.value, interest))}
            />
          ))}
        </ChipList>
      )}
      <View style={styles.inputRow}>
        <FormTextField
          control={form.control}
          name="pendingInterest"
          label="New interest"
          placeholder="What are they into?"
          autoCapitalize="none"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={addPendingInterest}
          containerStyle={styles.input}
        />
        <View style={styles.addButton}>
          <IconButton variant="filled" icon="add" label="Add interest" onPress={addPendingInterest} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputRow: { flexDirection: "row", gap: spacing.smallGap },
  input: { flex: 1 },
  addButton: { paddingTop: spacing.smallGap },
});
