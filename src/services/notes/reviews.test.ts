import { editReview, getReview, listSameDayGroups } from "./reviews";
import {
  createTestServices,
  restartTestServices,
  type TestServices,
} from "../../../test/support/createTestServices";
import { createReviewDraft } from "../../../test/support/testDrafts";
import { createTestNote, createTestPerson } from "../../../test/support/testRecords";
import { writeRecords } from "../records/writeRecords";

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

test("several matches leave the choice to the user", async () => {
  await createTestPerson(services, { name: "Alex Kim" });
  await createTestPerson(services, { name: "Alex Rivera" });

  const review = await getReview(services, await createReviewDraft(services, { candidateName: "Alex" }));

  expect(review).toMatchObject({
    subject: null,
    candidates: [{ name: "Alex Kim" }, { name: "Alex Rivera" }],
  });
});

test("a similar-sounding person is offered but not chosen", async () => {
  await createTestPerson(services, { name: "Kathryn" });

  const review = await getReview(services, await createReviewDraft(services, { candidateName: "Katherine" }));

  expect(review).toMatchObject({
    subject: { type: "new", name: "Katherine" },
    candidates: [{ name: "Kathryn" }],
  });
});

test("a preselected person takes precedence over the spoken name", async () => {
  await createTestPerson(services, { name: "Lena" });
  const { id } = await createTestPerson(services, { name: "Tomás" });

  const review = await getReview(services, await createReviewDraft(services, { candidateName: "Lena" }, id));

  expect(review?.subject).toMatchObject({ person: { id } });
});

test("the user chooses again when the preselected person was deleted", async () => {
  const { id } = await createTestPerson(services, { name: "Tomás" });
  const draftId = await createReviewDraft(services, {}, id);

  await writeRecords(services, (transaction) => transaction.remove([id]));

  expect((await getReview(services, draftId))?.subject).toBeNull();
});

test("manual edits survive a restart", async () => {
  const draftId = await createReviewDraft(services, {});
  await editReview(services, draftId, { type: "choosePerson", choice: { type: "new", name: "Noor" } });
  await editReview(services, draftId, {
    type: "editDetail",
    previous: null,
    next: { kind: "interest", text: "fado" },
  });

  const review = await getReview(await restartTestServices(services), draftId);

  expect(review).toMatchObject({ subject: { name: "Noor" }, details: [{ text: "fado" }] });
});

test.each([
  ["2027-01-09", ["Sam’s wedding"]],
  ["2027-01-10", []],
])("after a note on 2027-01-09, a note on %s is offered the groups %j", async (date, expectedNames) => {
  const { id } = await createTestPerson(services, { name: "Priya", groupNames: ["Sam’s wedding"] });
  await createTestNote(services, { personId: id });

  expect((await listSameDayGroups(services, date)).map(({ name }) => name)).toEqual(expectedNames);
});
