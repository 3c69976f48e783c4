import { act, screen, waitFor } from "@testing-library/react-native";

import { deletePerson } from "@/services/people/deletePerson";
import { findTypedRecords } from "@/services/records/readRecords";

import { createTestServices, type TestServices } from "../support/createTestServices";
import { pressButton, renderApp, user } from "../support/renderApp";
import {
  createTestFollowUp,
  createTestNote,
  createTestPerson,
  createTestReminder,
} from "../support/testRecords";

const MISSING_PERSON_TITLE = "This person is no longer in Afterword";

async function createLena(fields: Partial<Parameters<typeof createTestPerson>[1]> = {}) {
  const services = await createTestServices();
  const { id: personId } = await createTestPerson(services, { name: "Lena", ...fields });
  return { services, personId };
}

async function openPerson({ services, personId }: { services: TestServices; personId: string }) {
  await renderApp(services, { initialUrl: `/people/${personId}` });
  await screen.findByRole("button", { name: /^Record about/ });
}

async function openNewPersonForm() {
  await renderApp(await createTestServices(), { initialUrl: "/people/new" });
}

async function enterText(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

async function pressOption(role: "radio" | "checkbox", name: string | RegExp) {
  await user.press(await screen.findByRole(role, { name }));
}

function waitForNotificationCount({ scheduler }: TestServices, expectedCount: number) {
  return waitFor(() => expect(scheduler.getScheduledNotifications()).toHaveLength(expectedCount));
}

describe("birthday", () => {
  test("31 February shows an error and saves nothing", async () => {
    const { services, personId } = await createLena();
    await openPerson({ services, personId });

    await pressButton("Add birthday");
    await enterText("Day", "31");
    await pressButton(/^Month/);
    await pressOption("radio", "February");
    await pressButton("Save birthday");

    expect(await screen.findByRole("alert")).toHaveTextContent("February has at most 29 days.");
    expect(await services.database.read((db) => findTypedRecords(db, [personId]))).toMatchObject([
      { record: { birthday: null } },
    ]);
  });

  test("someone born on 10 March 1990 is 36", async () => {
    await openPerson(await createLena({ birthday: { day: 10, month: 3, year: 1990 } }));

    expect(screen.getByText("Age 36 · in 60 days")).toBeOnTheScreen();
  });

  test("removing the year removes the age from the screen and the notification", async () => {
    const { services, personId } = await createLena({ birthday: { day: 5, month: 6, year: 1988 } });
    await openPerson({ services, personId });

    await pressButton(/^Birthday, 5 Jun 1988, Age 38/);
    await user.clear(await screen.findByLabelText("Year"));
    await pressButton("Save birthday");

    expect(await screen.findByRole("button", { name: "Birthday, 5 Jun, in 147 days" })).toBeOnTheScreen();
    await waitFor(() =>
      expect(services.scheduler.getScheduledNotifications()).toMatchObject([
        { title: expect.not.stringContaining("39") },
      ]),
    );
  });
});

describe("deleting a person", () => {
  test("removes their 2 notes and their reminder, and cancels its notification", async () => {
    const { services, personId } = await createLena();
    const records = [
      await createTestNote(services, { personId }),
      await createTestNote(services, { personId }),
      await createTestReminder(services, {
        personId,
        kind: "trip",
        title: "Lisbon",
        eventDate: "2027-01-20",
      }),
    ];
    await openPerson({ services, personId });
    await waitForNotificationCount(services, 1);

    await pressButton("More");
    await pressButton("Delete person");
    expect(await screen.findByText(/This also deletes 2 notes and 1 reminder\./)).toBeOnTheScreen();
    await pressButton("Delete person");

    expect(await screen.findByRole("heading", { name: "People" })).toBeOnTheScreen();
    await waitForNotificationCount(services, 0);
    const recordIds = records.map(({ id }) => id);
    expect(await services.database.read((db) => findTypedRecords(db, recordIds))).toEqual([]);
  });

  test("on another phone leaves an explanation and a way back", async () => {
    const { services, personId } = await createLena();
    await openPerson({ services, personId });

    await act(() => deletePerson(services, personId));
    expect(await screen.findByText(MISSING_PERSON_TITLE)).toBeOnTheScreen();
    await pressButton("Go to People");

    expect(await screen.findByRole("heading", { name: "People" })).toBeOnTheScreen();
  });
});

test("pausing reminders cancels the notification and hides the age and the countdown", async () => {
  const { services, personId } = await createLena({ birthday: { day: 10, month: 3, year: 1990 } });
  await openPerson({ services, personId });
  await waitForNotificationCount(services, 1);

  await pressButton("More");
  await pressButton("Pause reminders");
  await pressButton("Pause reminders");

  expect(await screen.findByRole("button", { name: "Birthday, 10 Mar 1990" })).toBeOnTheScreen();
  await waitForNotificationCount(services, 0);
});

describe("the person form", () => {
  test.each([
    ["an empty", "", "Enter a name."],
    ["an 81-character", "a".repeat(81), "Keep it to 80 characters or fewer."],
  ])("shows an error for %s name and keeps what was typed", async (_description, name, expectedError) => {
    await openNewPersonForm();

    await enterText("Name", name);
    await enterText("Nickname", "Leni");
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedError);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue(name);
    expect(screen.getByLabelText("Nickname")).toHaveDisplayValue("Leni");
  });

  test("opens the new person, with an interest that was typed but not added", async () => {
    await openNewPersonForm();

    await enterText("Name", "Mia");
    await enterText("New interest", "fado");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Mia" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Edit fado" })).toBeOnTheScreen();
  });

  test("returns to the edited person", async () => {
    await openPerson(await createLena());

    await pressButton("Edit");
    await enterText("Name", "Lena Fischer");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Lena Fischer" })).toBeOnTheScreen();
  });

  test("removes a birthday", async () => {
    await openPerson(await createLena({ birthday: { day: 4, month: 3 } }));

    await pressButton("Edit");
    await pressButton("Birthday, 4 Mar");
    await pressButton("Remove birthday");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Add birthday" })).toBeOnTheScreen();
  });

  test("asks before it drops unsaved changes", async () => {
    await openPerson(await createLena());

    await pressButton("Edit");
    await enterText("Nickname", "Leni");
    await pressButton("Back");
    await pressButton("Keep editing");

    expect(await screen.findByLabelText("Nickname")).toHaveDisplayValue("Leni");
  });
});

describe("corrections", () => {
  async function tickFollowUp() {
    const { services, personId } = await createLena();
    await createTestFollowUp(services, { personId, text: "Send the podcast" });
    await openPerson({ services, personId });
    await pressOption("checkbox", "Send the podcast");
    await screen.findByRole("button", { name: "1 done" });
  }

  test("a tick can be undone from its toast", async () => {
    await tickFollowUp();

    await pressButton("Undo");

    expect(
      await screen.findByRole("checkbox", { name: "Send the podcast", checked: false }),
    ).toBeOnTheScreen();
  });

  test("a tick can be undone from the done follow-ups", async () => {
    await tickFollowUp();

    await pressButton("1 done");
    await pressOption("checkbox", "Send the podcast");

    expect(
      await screen.findByRole("checkbox", { name: "Send the podcast", checked: false }),
    ).toBeOnTheScreen();
  });

  test("a fact can be edited", async () => {
    await openPerson(await createLena({ facts: ["Knight nurse"] }));

    await pressButton("Edit Knight nurse");
    await enterText("Fact", "Night nurse");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Edit Night nurse" })).toBeOnTheScreen();
  });

  test("a duplicate interest is rejected", async () => {
    await openPerson(await createLena({ interests: ["fado"] }));

    await pressButton("Add an interest");
    await enterText("Interest", "Fado");
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent("You’ve already noted that.");
  });

  test("a deleted interest returns on Undo", async () => {
    await openPerson(await createLena({ interests: ["fado"] }));
    await pressButton("Edit fado");
    await pressButton("Delete interest");
    await waitFor(() => expect(screen.queryByText("fado")).toBeNull());

    await pressButton("Undo");

    expect(await screen.findByText("fado")).toBeOnTheScreen();
  });

  test("a note moves to a new person with the birthday that it set", async () => {
    const { services, personId } = await createLena({ birthday: { day: 4, month: 3 } });
    await createTestNote(services, { personId, transcript: "Her birthday is March 4th" });
    await openPerson({ services, personId });

    await pressButton(/^Note options/);
    await pressButton("Move to someone else");
    await pressButton("New person");
    await enterText("Name", "Mia");
    await pressButton("Continue");
    await pressButton("Move note");
    await pressButton("Open");

    expect(await screen.findByRole("heading", { name: "Mia" })).toBeOnTheScreen();
    expect(await screen.findByText("Her birthday is March 4th")).toBeOnTheScreen();
    expect(screen.getByText("4 Mar")).toBeOnTheScreen();
  });

  test("a note that arrived for a deleted person moves to the chosen person", async () => {
    const { services, personId } = await createLena();
    await createTestPerson(services, { name: "Mia" });
    await deletePerson(services, personId);
    await createTestNote(services, { personId, transcript: "We went climbing" });
    await renderApp(services);

    await pressButton("See the note");
    await pressButton("Choose a person");
    await pressButton(/^Mia/);
    await pressButton("Move note");
    await pressButton("Open");

    expect(await screen.findByRole("heading", { name: "Mia" })).toBeOnTheScreen();
    expect(await screen.findByText("We went climbing")).toBeOnTheScreen();
  });

  test("a merge asks which name to keep and opens the merged person", async () => {
    const { services, personId } = await createLena();
    await createTestPerson(services, { name: "Lina" });
    await openPerson({ services, personId });

    await pressButton("More");
    await pressButton("Merge with a duplicate");
    await pressButton(/^Lina/);
    await pressOption("radio", "Lina");
    await pressButton("Merge");

    expect(await screen.findByRole("button", { name: "Record about Lina" })).toBeOnTheScreen();
  });
});

test("Coming up omits a trip whose date has passed", async () => {
  const { services, personId } = await createLena();
  await createTestReminder(services, { personId, kind: "trip", title: "Lisbon", eventDate: "2027-01-05" });

  await openPerson({ services, personId });

  expect(screen.getByRole("button", { name: /^Coming up, Add a date/ })).toBeOnTheScreen();
});

test("a denied camera leads to the system's settings", async () => {
  const { services, personId } = await createLena();
  services.photoPicker.cameraPermission.setStatus("blocked");
  await openPerson({ services, personId });

  await pressButton("Add a photo");
  await pressButton("Take a photo");
  await pressButton("Open Settings");

  await waitFor(() => expect(services.systemUi.calls).toContain("openSettings"));
});
