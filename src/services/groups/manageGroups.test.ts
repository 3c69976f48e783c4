import { listGroups } from "./groupReads";
import { listGroupSummaries } from "./listGroupSummaries";
import { createGroup, deleteGroup, renameGroup, updateMemberships } from "./manageGroups";
import { createTestServices } from "../../../test/support/createTestServices";
import { createTestPerson } from "../../../test/support/testRecords";
import { writeRecords } from "../records/writeRecords";

/** Two devices can each create the same group before they sync. */
async function createServicesWithSameNamedGroups() {
  const services = await createTestServices();
  for (const [groupName, name] of [
    ["Family", "June"],
    ["family", "Dad"],
  ]) {
    const group = await writeRecords(services, (transaction) =>
      transaction.insert("group", { name: groupName }),
    );
    await createTestPerson(services, { name, groupIds: [group.id] });
  }
  return services;
}

test("a name that differs only in case and accents is a duplicate", async () => {
  const services = await createTestServices();
  await createGroup(services, "École");

  await expect(createGroup(services, " école ")).rejects.toThrow("You already have a group called “École”.");
});

test("a group can be renamed to another case of its own name", async () => {
  const services = await createTestServices();
  const group = await createGroup(services, "work");

  await renameGroup(services, { group, name: "Work" });

  expect(await listGroups(services)).toMatchObject([{ name: "Work" }]);
});

test("a group cannot take another group's name", async () => {
  const services = await createTestServices();
  await createGroup(services, "Family");
  const group = await createGroup(services, "Work");

  await expect(renameGroup(services, { group, name: "family" })).rejects.toThrow("already have");
});

test("one update adds and removes members", async () => {
  const services = await createTestServices();
  const lena = await createTestPerson(services, { name: "Lena", groupNames: ["Work"] });
  const noor = await createTestPerson(services, { name: "Noor" });
  const [group] = await listGroups(services);

  await updateMemberships(services, { group, isMemberByPersonId: { [lena.id]: false, [noor.id]: true } });

  expect(await listGroupSummaries(services)).toMatchObject([
    { memberCount: 1, recentMembers: [{ name: "Noor" }] },
  ]);
});

test("same-named groups appear as one group with all their members", async () => {
  const services = await createServicesWithSameNamedGroups();

  expect(await listGroupSummaries(services)).toMatchObject([{ memberCount: 2 }]);
});

test("deleting a group also deletes its same-named records", async () => {
  const services = await createServicesWithSameNamedGroups();
  const [group] = await listGroups(services);

  await deleteGroup(services, group);

  expect(await listGroups(services)).toEqual([]);
});
