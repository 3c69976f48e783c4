import type { ReviewDetail } from "./reviewDetail";
import { applyDetailEdits } from "./reviewEdits";

const ceramics: ReviewDetail = { kind: "interest", text: "ceramics" };
const pottery: ReviewDetail = { kind: "interest", text: "pottery" };
const fado: ReviewDetail = { kind: "interest", text: "fado" };

test("an edited detail keeps its position", () => {
  expect(applyDetailEdits([ceramics, fado], [{ previous: ceramics, next: pottery }])).toEqual([
    pottery,
    fado,
  ]);
});

test("an edited detail remains when a new extraction lacks its source", () => {
  expect(applyDetailEdits([fado], [{ previous: ceramics, next: pottery }])).toEqual([fado, pottery]);
});

test("a removed detail stays removed when a new extraction capitalizes it", () => {
  expect(
    applyDetailEdits([{ kind: "interest", text: "Ceramics" }], [{ previous: ceramics, next: null }]),
  ).toEqual([]);
});

test("an added detail appears once when a new extraction finds it too", () => {
  expect(applyDetailEdits([{ kind: "interest", text: "Fado" }], [{ previous: null, next: fado }])).toEqual([
    fado,
  ]);
});

test("a birthday entered by hand replaces any extracted one", () => {
  const extracted: ReviewDetail = { kind: "birthday", birthday: { day: 4, month: 3 } };
  const entered: ReviewDetail = { kind: "birthday", birthday: { day: 14, month: 3 } };

  expect(applyDetailEdits([extracted], [{ previous: null, next: entered }])).toEqual([entered]);
});
