import type { ReactElement } from "react";
import { View } from "react-native";

import { getPhotoId } from "@/domain/people/personDetail";
import type { MergeField, MergePair } from "@/domain/people/personMerge";
import { formatMergeOption, MERGE_QUESTIONS } from "@/domain/people/personMergeText";
import { useDateFormatter } from "@/state/dates";

import { Avatar } from "../people/Avatar";
import { ListCard } from "../ui/Card";
import { ChoiceRow } from "../ui/ChoiceRow";
import { SectionLabel } from "../ui/SectionLabel";

interface MergeQuestionProps {
  field: MergeField;
  pair: MergePair;
  chosenPersonId: string;
  onChoose(personId: string): void;
}

/** Asks whose value of `field` the merged person keeps. */
export function MergeQuestion({ field, pair, chosenPersonId, onChoose }: MergeQuestionProps): ReactElement {
  const formatter = useDateFormatter();
  return (
    <>
      <SectionLabel title={MERGE_QUESTIONS[field]} />
      <View role="radiogroup" aria-label={MERGE_QUESTIONS[field]}>
        <ListCard>
          {pair.map((records) => {
            const { id, name } = records.person;
            return (
              <ChoiceRow
                key={id}
                isSelected={id === chosenPersonId}
                title={formatMergeOption(field, records, formatter)}
                leading={
                  field === "photoId" && <Avatar person={{ id, name, photoId: getPhotoId(records) }} />
                }
                onPress={() => onChoose(id)}
              />
            );
          })}
        </ListCard>
      </View>
    </>
  );
}
