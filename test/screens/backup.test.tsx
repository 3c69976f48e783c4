import { act, screen, waitFor } from "@testing-library/react-native";
import fs from "node:fs";

import { updateSettings } from "@/services/settings/settings";

import { createPopulatedServices, listRecords, removeRecords } from "../backup/backupTestSupport";
import { createTestServices } from "../support/createTestServices";
import { advanceTimers, pressButton, renderApp, user } from "../support/renderApp";
import { createReviewDraft } from "../support/testDrafts";

const FIXTURE_BYTES = new Uint8Array(fs.readFileSync("test/fixtures/v1/backup.zip"));

async function pickArchive(bytes: Uint8Array) {
  const services = await createTestServices();
  services.archiveStore.onPick = async () => [{ name: "backup.zip", bytes }];
  await renderApp(services, { initialUrl: "/restore" });
  await pressButton("Choose a backup");
  return services;
}

test("a refused file leaves no temporary copy", async () => {
  const { archiveStore } = await pickArchive(FIXTURE_BYTES.subarray(0, 100));

  await screen.findByText(/damaged or incomplete/);

  expect(archiveStore.countTemporaryFiles()).toBe(0);
});

test("leaving the preview leaves no temporary copy", async () => {
  const { archiveStore } = await pickArchive(FIXTURE_BYTES);
  await screen.findByText("New to this phone");

  await pressButton("Back");

  await waitFor(() => expect(archiveStore.countTemporaryFiles()).toBe(0));
});

test("the switch in the preview brings a deleted person back", async () => {
  const { services, tomas } = await createPopulatedServices();
  services.archiveStore.onPick = async () => services.archiveStore.sharedFiles;
  await renderApp(services, { initialUrl: "/backup" });
  await pressButton("Save a backup");
  await advanceTimers(1_000);
  screen.unmount();
  await removeRecords(services, [tomas.id]);
  await renderApp(services, { initialUrl: "/restore" });
  await pressButton("Choose a backup");

  await user.press(await screen.findByRole("switch", { name: "Bring back what you deleted, Tomás" }));
  await pressButton("Restore");

  await screen.findByText("Backup restored");
  expect(await listRecords(services, "person")).toHaveLength(3);
});

test("the backup screen names what a backup leaves out", async () => {
  const { services, note } = await createPopulatedServices();
  await services.fileStore.remove(`${note.id}.m4a`);
  await createReviewDraft(services, {});

  await renderApp(services, { initialUrl: "/backup" });

  expect(await screen.findByText("1 note to review")).toBeOnTheScreen();
  expect(screen.getByText("1 recording isn’t on this phone yet")).toBeOnTheScreen();
});

test("the share sheet waits until a locked app is unlocked", async () => {
  const { services } = await createPopulatedServices();
  await updateSettings(services, { appLockEnabled: true });
  await renderApp(services, { initialUrl: "/backup" });
  const { createArchive, sharedFiles } = services.archiveStore;
  services.archiveStore.createArchive = (fileName) => {
    act(() => services.appLifecycle.setState("background"));
    return createArchive(fileName);
  };
  await pressButton("Save a backup");
  await advanceTimers(1_000);
  expect(sharedFiles).toHaveLength(0);

  act(() => services.appLifecycle.setState("active"));
  await advanceTimers(1_000);

  expect(sharedFiles).toHaveLength(1);
});
