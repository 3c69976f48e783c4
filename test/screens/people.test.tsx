import { screen } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { createFirstVersion } from "@/domain/records/recordVersions";
import { parsePersonFields } from "@/services/people/personWrites";
import { writeRecords } from "@/services/records/writeRecords";

import { createTestServices } from "../support/createTestServices";
import { advanceTimers, renderApp, user } from "../support/renderApp";
import { createTestPerson } from "../support/testRecords";

async function createServicesWithPeople(personCount: number) {
  const services = await createTestServices();
  await Promise.all([services.sync.stop(), services.notifications.stop()]);
  const records = range(personCount).map((index) => ({
    type: "person" as const,
    record: createFirstVersion(
      "person",
      services.idGenerator.generateId(),
      parsePersonFields({ name: `Person ${index}` }),
      1,
    ),
  }));
  await writeRecords(services, (transaction) => transaction.store(records));
  return services;
}

async function countQueriesOfPeopleScreen(personCount: number) {
  const services = await createServicesWithPeople(personCount);
  const executeStatement = jest.spyOn(await services.openSqlConnection(), "executeStatement");
  await renderApp(services);
  await screen.findByRole("button", { name: "Person 0" });
  await advanceTimers(1000);
  screen.unmount();
  return executeStatement.mock.calls.length;
}

test("People runs the same number of queries for 50 people as for 5,000", async () => {
  expect(await countQueriesOfPeopleScreen(5000)).toBe(await countQueriesOfPeopleScreen(50));
});

test("People renders only the rows near the viewport", async () => {
  await renderApp(await createServicesWithPeople(500));

  expect((await screen.findAllByRole("button", { name: /^Person / })).length).toBeLessThan(30);
});

test("a search result shows the matching line", async () => {
  const services = await createTestServices();
  await createTestPerson(services, { name: "Lena", interests: ["ceramics"] });
  await renderApp(services);

  await user.paste(await screen.findByRole("searchbox"), "the ceramics woman");

  expect(await screen.findByRole("button", { name: "Lena, Loves ceramics" })).toBeOnTheScreen();
});

test("typing does not re-render a result that stays the same", async () => {
  const services = await createTestServices();
  await createTestPerson(services, { name: "Lena", interests: ["ceramics"] });
  await renderApp(services);
  await user.type(await screen.findByRole("searchbox"), "cera");
  // Every render of the row gives its host element a new props object.
  const { props: propsBefore } = await screen.findByRole("button", { name: /^Lena/ });

  await user.type(screen.getByRole("searchbox"), "mics");
  await advanceTimers(100);

  expect(screen.getByRole("button", { name: /^Lena/ }).props === propsBefore).toBe(true);
});

test("a birthday tomorrow has a card above the list", async () => {
  const services = await createTestServices();
  await createTestPerson(services, {
    name: "Tomás Reyes",
    birthday: { day: 10, month: 1, year: 1993 },
    interests: ["vinyl"],
  });

  await renderApp(services);

  expect(
    await screen.findByRole("button", { name: "Tomorrow, Tomás turns 34, Into vinyl" }),
  ).toBeOnTheScreen();
});
