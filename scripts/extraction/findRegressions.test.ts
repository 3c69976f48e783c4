import { findRegressions } from "./findRegressions";

const createReport = (value: number) => ({ unseen: { "Name F1": { "As dictated": value } } });

test("reports a figure below the baseline", () => {
  expect(findRegressions(createReport(0.94), createReport(0.95))).toEqual([
    "Name F1 (unseen, As dictated): actual=0.94, baseline=0.95",
  ]);
});

test("accepts a figure equal to the baseline", () => {
  expect(findRegressions(createReport(0.95), createReport(0.95))).toEqual([]);
});
