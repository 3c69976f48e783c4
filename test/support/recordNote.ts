import { screen } from "@testing-library/react-native";

import type { TestServices } from "./createTestServices";
import { advanceTimers, pressButton } from "./renderApp";

/** Opens Record with `buttonName`, and resolves once the recording has started. */
export async function openRecorder(buttonName: string | RegExp = "Record a note") {
  await pressButton(buttonName);
  await screen.findByRole("heading", { name: "Listening" });
}

/** Records `spokenText` and taps Stop. The draft's screen opens next. */
export async function recordNote(services: TestServices, spokenText: string, buttonName?: string | RegExp) {
  services.recorder.spokenText = spokenText;
  await openRecorder(buttonName);
  await advanceTimers(1000);
  await pressButton("Stop");
}
