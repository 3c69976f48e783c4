import { act, screen } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";

import { createTestServices } from "../support/createTestServices";
import { recordNote } from "../support/recordNote";
import { advanceTimers, pressButton, renderApp, user } from "../support/renderApp";
import { readCloudText } from "../sync/syncTestSupport";

const TRANSCRIPT = "Met Lena at the climbing gym, she loves ceramics";

test("a note saved in airplane mode shows Syncing until the network returns, then Synced", async () => {
  const services = await createTestServices();
  await services.sync.syncNow();
  services.network.setOnline(false);
  await renderApp(services);

  await recordNote(services, TRANSCRIPT);
  await pressButton(/^Save/);
  await screen.findByRole("heading", { name: "Lena" });
  await pressButton("Back");
  await user.press(await screen.findByRole("tab", { name: "Settings" }));
  await advanceTimers(millisecondsInMinute);
  expect(await screen.findByText("Syncing")).toBeOnTheScreen();

  act(() => services.network.setOnline(true));

  expect(await screen.findByText("Synced")).toBeOnTheScreen();
  expect(readCloudText(services)).toContain(TRANSCRIPT);
});
