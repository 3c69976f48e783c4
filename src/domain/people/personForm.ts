import { difference, isEqual, pick, uniqBy } from "es-toolkit";
import { z } from "zod";

import { birthdaySchema } from "./birthday";
import type { PersonDetail } from "./personDetail";
import { howWeMetSchema, interestSchema, nicknameSchema, personNameSchema } from "../inputSchemas";
import { collapseWhitespace, normalizeText } from "../text/normalizeText";

const pendingInterestSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .superRefine((text, context) => {
    const issue = text === "" ? undefined : interestSchema.safeParse(text).error?.issues[0];
    if (issue) context.addIssue(issue.message);
  });

export const personFormSchema = z.object({
  name: personNameSchema,
  nickname: nicknameSchema,
  birthday: birthdaySchema.nullable(),
  howWeMet: howWeMetSchema,
  interests: z.array(z.string()),
  /** The text in the interest field. It is saved even when the user has not added it to `interests`. */
  pendingInterest: pendingInterestSchema,
  groupNames: z.array(z.string()),
});

export type PersonFormValues = z.infer<typeof personFormSchema>;

const SINGLE_VALUE_FIELDS = ["name", "nickname", "birthday", "howWeMet"] as const;

export interface ListChanges {
  added: string[];
  removed: string[];
}

/** Only what the user changed, so that saving keeps whatever a sync changed while the form was open. */
export interface PersonChanges {
  fields: Partial<Pick<PersonFormValues, (typeof SINGLE_VALUE_FIELDS)[number]>>;
  interests: ListChanges;
  groupNames: ListChanges;
}

export const EMPTY_PERSON_FORM_VALUES: PersonFormValues = {
  name: "",
  nickname: "",
  birthday: null,
  howWeMet: "",
  interests: [],
  pendingInterest: "",
  groupNames: [],
};

export function toPersonFormValues({ person, facts, groups }: PersonDetail): PersonFormValues {
  const interests = facts.filter(({ kind }) => kind === "interest").map(({ text }) => text);
  return {
    name: person.name,
    nickname: person.nickname ?? "",
    birthday: person.birthday,
    howWeMet: person.howWeMet ?? "",
    interests: uniqBy(interests, normalizeText),
    pendingInterest: "",
    groupNames: groups.map(({ name }) => name),
  };
}

/** Returns `interests` with `pendingInterest` appended, unless that is blank or a duplicate. */
export function getEnteredInterests({ interests, pendingInterest }: PersonFormValues): string[] {
  return uniqBy([...interests, collapseWhitespace(pendingInterest)].filter(Boolean), normalizeText);
}

function computeListChanges(initialTexts: string[], texts: string[]): ListChanges {
  return {
    added: difference(texts, initialTexts),
    removed: difference(initialTexts, texts),
  };
}

export function computePersonChanges(
  initialValues: PersonFormValues,
  values: PersonFormValues,
): PersonChanges {
  const changedFields = SINGLE_VALUE_FIELDS.filter((field) => !isEqual(initialValues[field], values[field]));
  return {
    fields: pick(values, changedFields),
    interests: computeListChanges(initialValues.interests, getEnteredInterests(values)),
    groupNames: computeListChanges(initialValues.groupNames, values.groupNames),
  };
}
