declare const setProcessTimeZone: (timeZone: string) => void;

/**
 * Changes the time zone of `Date` until the current test ends. The test file must start with the docblock
 * `@jest-environment ./test/support/timeZoneEnvironment.js`.
 */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}
