import { findMatchingPeople } from "./findMatchingPeople";
import { readKnownNames } from "./knownNames";
import { createTestAdapters } from "../../../test/support/createTestAdapters";
import { createTestServices, startTestServices } from "../../../test/support/createTestServices";
import { createTestPerson } from "../../../test/support/testRecords";

async function matchAmong(storedNames: string[], name: string) {
  const services = await createTestServices();
  for (const storedName of storedNames) await createTestPerson(services, { name: storedName });
  const { exact, similar } = await services.database.read((db) => findMatchingPeople(db, name));
  return { exact: exact.map((person) => person.name), similar: similar.map((person) => person.name) };
}

test.each([
  ["ines", "Inês"],
  ["BJORN", "Bjørn"],
  ["ольга", "Ольга"],
  ["Lena", "Lena Fischer"],
  ["Amara", "Dr. Amara Okafor"],
])("%s matches %s", async (name, storedName) => {
  expect(await matchAmong([storedName, "王小明"], name)).toEqual({ exact: [storedName], similar: [] });
});

test("a nickname matches", async () => {
  const services = await createTestServices();
  const { id } = await createTestPerson(services, { name: "Margaret", nickname: "Peggy" });

  const { exact } = await services.database.read((db) => findMatchingPeople(db, "peggy"));

  expect(exact).toMatchObject([{ id }]);
});

test("a given name matches everyone who has it", async () => {
  expect((await matchAmong(["Alex", "Alex Kim"], "Alex")).exact).toEqual(["Alex", "Alex Kim"]);
});

test.each([
  ["Katherine", "Kathryn"],
  ["Jon Smyth", "John Smith"],
  ["Lena Fischer", "Lena"],
])("%s is only similar to %s", async (name, storedName) => {
  expect(await matchAmong([storedName], name)).toEqual({ exact: [], similar: [storedName] });
});

test("a different family name is not similar", async () => {
  expect(await matchAmong(["Alex Rivera"], "Alex Kim")).toEqual({ exact: [], similar: [] });
});

test("matching scans no table", async () => {
  const adapters = createTestAdapters();
  const connection = await adapters.openSqlConnection();
  const { database } = await startTestServices(adapters);
  const executeStatement = jest.spyOn(connection, "executeStatement");

  const plan = await database.read(async (db) => {
    await findMatchingPeople(db, "Lena");
    const [sql, parameters = []] = executeStatement.mock.lastCall ?? [];
    return (await connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters)).join("\n");
  });

  expect(plan).toContain("SEARCH person_index");
  expect(plan).not.toMatch(/SCAN (person_index|people)/);
});

test("readKnownNames includes a mentioned person who is not among the recent ones", async () => {
  const services = await createTestServices();
  for (let index = 0; index < 100; index++) await createTestPerson(services, { name: `Ada ${index}` });
  await createTestPerson(services, { name: "Zoë-Marie Visser" });
  await createTestPerson(services, { name: "Zuri" });

  const names = await services.database.read((db) => readKnownNames(db, "It’s Zoe-Marie’s birthday"));

  expect(names.filter((name) => name.startsWith("Z"))).toEqual(["Zoë-Marie Visser"]);
});
