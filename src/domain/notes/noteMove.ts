import { isEqual } from "es-toolkit";

import type { Note, Person } from "../records/records";

const MOVABLE_FIELDS = ["birthday", "howWeMet", "nickname"] as const;

/** A field of a person that a note can have set, and that can therefore move with the note. */
export type MovableField = (typeof MOVABLE_FIELDS)[number];

/** An existing person, or a new one when `id` is null. */
export interface NoteRecipient extends Pick<Person, "name" | MovableField> {
  id: string | null;
}

/** The timestamps written by one transaction differ by a millisecond per inserted record. */
const SAME_TRANSACTION_TOLERANCE_MS = 1000;

export function createNewRecipient(name: string): NoteRecipient {
  return { id: null, name, birthday: null, howWeMet: null, nickname: null };
}

export function listMovableFields(owner: Person): MovableField[] {
  return MOVABLE_FIELDS.filter((field) => owner[field] !== null);
}

export function wouldReplaceValue(field: MovableField, owner: Person, recipient: NoteRecipient): boolean {
  return recipient[field] !== null && !isEqual(recipient[field], owner[field]);
}

/** Returns the fields that were saved together with `note`, and whose move would replace nothing. */
export function suggestFieldsToMove(note: Note, owner: Person, recipient: NoteRecipient): MovableField[] {
  return listMovableFields(owner).filter(
    (field) =>
      Math.abs(owner.fieldUpdatedAt[field] - note.createdAt) <= SAME_TRANSACTION_TOLERANCE_MS &&
      !wouldReplaceValue(field, owner, recipient),
  );
}
