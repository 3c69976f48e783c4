import { range } from "es-toolkit";

import type { Contact } from "@/services/interfaces/contactSource";

const SAMPLE_FIELDS: (Partial<Contact> & { name: string })[] = [
  { name: "Alex Kim", birthday: { day: 2, month: 5, year: 1990 } },
  { name: "Alex Kim" },
  { name: "Amara Okafor", nickname: "Mara" },
  { name: "Beatriz Nogueira", nickname: "Bia", birthday: { day: 27, month: 1, year: 1994 } },
  { name: "Caleb Whitfield", birthday: { day: 19, month: 7, year: 1604 } },
  { name: "Dentist" },
  { name: "Élodie Marchand", birthday: { day: 29, month: 2 } },
  { name: "Farid Haddad", birthday: { day: 31, month: 2 } },
  { name: "Grandpa Joe", birthday: { day: 8, month: 11, year: 1941 } },
  { name: "Ingrid Sørensen" },
  { name: "Kenji Sato" },
  { name: "Mum ❤️", birthday: { day: 14, month: 2, year: 1962 } },
  { name: "Priya Raman", birthday: { day: 3, month: 9, year: 1988 } },
  { name: "王小明", birthday: { day: 1, month: 10 } },
];

function createContact(fields: Partial<Contact> & { id: string; name: string }): Contact {
  return { nickname: null, birthday: null, photoUri: null, ...fields };
}

export const SAMPLE_CONTACTS = SAMPLE_FIELDS.map((fields, index) =>
  createContact({ id: `sample-${index}`, ...fields }),
);

/** Each contact has a distinct name and a birthday. */
export function generateContacts(contactCount: number): Contact[] {
  return range(contactCount).map((index) =>
    createContact({
      id: `generated-${index}`,
      name: `Contact ${String(index + 1).padStart(4, "0")}`,
      birthday: { day: (index % 28) + 1, month: (index % 12) + 1 },
    }),
  );
}
