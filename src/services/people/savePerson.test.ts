import {
  computePersonChanges,
  EMPTY_PERSON_FORM_VALUES,
  type PersonFormValues,
  toPersonFormValues,
} from "@/domain/people/personForm";

import { getPersonDetail } from "./personDetail";
import { createPerson, editPerson } from "./savePerson";
import { createTestServices } from "../../../test/support/createTestServices";

/** Every call of `saveForm` starts from the same initial values, as two forms that are open at once do. */
async function openForm(values: Partial<PersonFormValues>) {
  const services = await createTestServices();
  const personId = await createPerson(services, { ...EMPTY_PERSON_FORM_VALUES, name: "Lena", ...values });
  const readValues = async () => toPersonFormValues((await getPersonDetail(services, personId))!);
  const initialValues = await readValues();

  function saveForm(changes: Partial<PersonFormValues>) {
    return editPerson(services, {
      personId,
      ...computePersonChanges(initialValues, { ...initialValues, ...changes }),
    });
  }

  return { readValues, saveForm };
}

test("a field that changed while the form was open is kept", async () => {
  const { readValues, saveForm } = await openForm({});
  await saveForm({ birthday: { day: 4, month: 3 } });

  await saveForm({ nickname: "Leni" });

  expect(await readValues()).toMatchObject({ nickname: "Leni", birthday: { day: 4, month: 3 } });
});

test("an interest that was added while the form was open is kept", async () => {
  const { readValues, saveForm } = await openForm({ interests: ["ceramics"] });
  await saveForm({ interests: ["ceramics", "fado"] });

  await saveForm({ interests: [] });

  expect((await readValues()).interests).toEqual(["fado"]);
});

test("a group that was added while the form was open is kept", async () => {
  const { readValues, saveForm } = await openForm({ groupNames: ["Work"] });
  await saveForm({ groupNames: ["Work", "Climbing"] });

  await saveForm({ groupNames: ["Family"] });

  expect((await readValues()).groupNames).toEqual(["Climbing", "Family"]);
});

test("an interest that was typed but not added is saved", async () => {
  const { readValues, saveForm } = await openForm({});

  await saveForm({ pendingInterest: "fado" });

  expect((await readValues()).interests).toEqual(["fado"]);
});

test("emptied fields are cleared", async () => {
  const { readValues, saveForm } = await openForm({ nickname: "Leni", birthday: { day: 4, month: 3 } });

  await saveForm({ nickname: "", birthday: null });

  expect(await readValues()).toMatchObject({ nickname: "", birthday: null });
});
