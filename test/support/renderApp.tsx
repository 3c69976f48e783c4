import { notifyManager } from "@tanstack/react-query";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AccessibilityInfo, TextInput } from "react-native";

import { AppRoot } from "@/components/root/AppRoot";
import type { DateTimePickerProps } from "@/components/ui/dateTimePicker";
import { toCalendarDate, toLocalInstant } from "@/domain/dates/calendarDate";
import { completeOnboarding } from "@/services/settings/onboarding";
import type { Services } from "@/services/startServices";

import type { TestAdapters } from "./createTestAdapters";
import { restartTestServices, type TestServices } from "./createTestServices";

// Query results arrive on a timer, outside the act() scope of the interaction that caused them.
notifyManager.setNotifyFunction((notify) => act(notify));

// The services start timers before the app renders, and a fake `clearTimeout` cannot clear a real timer.
beforeEach(() => {
  jest.useFakeTimers();
});

export const user = userEvent.setup({ advanceTimers: (delayMs) => jest.advanceTimersByTime(delayMs) });

/** Picks the pasted `YYYY-MM-DD` or `HH:mm` text: `user.paste(screen.getByLabelText("Date picker"), "2027-01-20")`. */
function TestDateTimePicker({ mode, label, value, onChange, onDialogClose }: DateTimePickerProps) {
  function pickValue(text: string) {
    onChange(mode === "date" ? toLocalInstant(text) : toLocalInstant(toCalendarDate(value), text));
  }
  return <TextInput aria-label={`${label} picker`} onChangeText={pickValue} onBlur={onDialogClose} />;
}

/** Resolves when the splash screen is hidden. */
export async function renderAppRoot(
  adapters: TestAdapters,
  startServices: () => Promise<Services>,
  initialUrl = "/",
) {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  adapters.systemUi.calls.length = 0;
  renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => (
      <AppRoot adapters={adapters} startServices={startServices} DateTimePicker={TestDateTimePicker}>
        {children}
      </AppRoot>
    ),
  });
  await waitFor(() => expect(adapters.systemUi.calls).toContain("hideSplashScreen"));
}

/** Renders the real routes over `services`, and turns Jest's fake timers on. */
export async function renderApp(services: TestServices, { initialUrl = "/", isFreshInstall = false } = {}) {
  if (!isFreshInstall) await completeOnboarding(services);
  await renderAppRoot(services, async () => services, initialUrl);
}

/** Kills the app and launches it again on the same phone. */
export async function relaunchApp(services: TestServices) {
  screen.unmount();
  const restartedServices = await restartTestServices(services);
  await renderApp(restartedServices, { isFreshInstall: true });
  return restartedServices;
}

export async function pressButton(name: string | RegExp) {
  await user.press(await screen.findByRole("button", { name }));
}

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns what the screen reader was asked to speak since the app was rendered. */
export function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([message]) => message);
}
