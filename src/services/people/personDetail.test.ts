import { selectPastEvents } from "@/domain/people/pastEvents";

import { getPersonDetail } from "./personDetail";
import { updatePerson } from "./savePerson";
import { createTestAdapters } from "../../../test/support/createTestAdapters";
import { createTestServices } from "../../../test/support/createTestServices";
import { createTestNote, createTestPerson, createTestReminder } from "../../../test/support/testRecords";
import { listUnassignedNotes } from "../notes/unassignedNotes";
import { createServiceContext, type ServiceContext } from "../serviceContext";

describe("query plans", () => {
  /** Returns the tables that SQLite reads in full for the queries of `runQueries`. */
  async function findScannedTables(context: ServiceContext, runQueries: () => Promise<unknown>) {
    const connection = await context.openSqlConnection();
    const executeStatement = jest.spyOn(connection, "executeStatement");
    await runQueries();

    const planSteps: string[] = [];
    for (const [sql, parameters] of [...executeStatement.mock.calls]) {
      const rows = await connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      planSteps.push(...rows.map((row) => String(row.at(-1))));
    }
    return planSteps.flatMap((step) => /^SCAN (?!json_each)(\w+)/.exec(step)?.[1] ?? []);
  }

  test("getPersonDetail scans no table that grows with the number of people", async () => {
    const context = await createServiceContext(createTestAdapters());
    const lena = await createTestPerson(context, { name: "Lena" });

    expect(await findScannedTables(context, () => getPersonDetail(context, lena.id))).toEqual(["groups"]);
  });

  test("listUnassignedNotes does not scan the notes", async () => {
    const context = await createServiceContext(createTestAdapters());

    expect(await findScannedTables(context, () => listUnassignedNotes(context))).not.toContain("notes");
  });
});

describe("selectPastEvents", () => {
  async function createTripOn20January({ recurring = false } = {}) {
    const services = await createTestServices();
    const { id: personId } = await createTestPerson(services, { name: "Lena" });
    await createTestNote(services, { personId });
    await createTestReminder(services, {
      personId,
      kind: "trip",
      title: "Lisbon",
      eventDate: "2027-01-20",
      recurring,
    });
    const listPastEvents = async (today: string) =>
      selectPastEvents((await getPersonDetail(services, personId))!, today);
    return { services, personId, listPastEvents };
  }

  test("offers a trip from the following day", async () => {
    const { listPastEvents } = await createTripOn20January();

    expect(await listPastEvents("2027-01-20")).toEqual([]);
    expect(await listPastEvents("2027-01-21")).toMatchObject([{ title: "Lisbon" }]);
  });

  test("stops offering a trip after the next note", async () => {
    const { services, personId, listPastEvents } = await createTripOn20January();
    services.clock.setTime(new Date("2027-01-25T12:00"));

    await createTestNote(services, { personId });

    expect(await listPastEvents("2027-01-25")).toEqual([]);
  });

  test("offers the latest occurrence of a yearly event", async () => {
    const { listPastEvents } = await createTripOn20January({ recurring: true });

    expect(await listPastEvents("2029-01-05")).toMatchObject([{ date: "2028-01-20" }]);
  });

  test("offers nothing while reminders are paused", async () => {
    const { services, personId, listPastEvents } = await createTripOn20January();

    await updatePerson(services, { personId, remindersPaused: true });

    expect(await listPastEvents("2027-01-21")).toEqual([]);
  });
});
