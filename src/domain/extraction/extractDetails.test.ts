import fc from "fast-check";

import { extractDetails } from "./extractDetails";
import { createEmptyExtraction, type ExtractionInput, extractionSchema } from "./extraction";
import {
  factTextSchema,
  groupNameSchema,
  howWeMetSchema,
  interestSchema,
  personNameSchema,
  reminderTitleSchema,
} from "../inputSchemas";

const SATURDAY = "2027-01-09";

function extractNote(transcript: string, overrides: Partial<ExtractionInput> = {}) {
  return extractDetails({ transcript, recordedOn: SATURDAY, ...overrides });
}

describe("name", () => {
  test.each([
    ["without its role", "Lunch with my cousin Jo today.", "Jo"],
    ["without its title", "Met Dr. Amina Sesay at the clinic.", "Amina Sesay"],
    ["and not the host's", "At Rachel's party I met Olumide.", "Olumide"],
    ["after a self-correction", "Met Joanna, sorry, Johanna, at the gym.", "Johanna"],
    [
      "after a correction of the surname",
      "Bumped into April Jones, sorry April James, born on May 3rd.",
      "April James",
    ],
    [
      "after a correction of the given name alone",
      "Met Tanya Brooks, sorry, Tonya, at the gym.",
      "Tonya Brooks",
    ],
    ["after a correction that repeats the mistake", "Met Darnell, wait, not Darnell, Cornell.", "Cornell"],
    ["before an apology that corrects nothing", "Saw Sam. Sorry Sarah couldn't come.", "Sam"],
    ["in its fullest form", "Name's Anders, Anders Lindqvist, he keeps bees.", "Anders Lindqvist"],
    ["with initials", "Met A.J. Szymanski at the gym.", "A. J. Szymanski"],
    ["that starts like a hesitation", "Today I met Ah Seng at the market.", "Ah Seng"],
    ["and not the role that owns it", "Farrier's name is Glenys.", "Glenys"],
    ["that is also a word", "Bumped into Hope at the station.", "Hope"],
    ["that is also a place", "Met Florence at a wedding, she lives in Sydney.", "Florence"],
    ["that is also a month", "Talked to April, she is going to Paris in June.", "April"],
    ["with diacritics", "I met Nguyễn Thị Lan at the conference.", "Nguyễn Thị Lan"],
    ["in lowercase with particles", "met maria de la cruz at the conference", "Maria de la Cruz"],
  ])("finds a name %s", (_, transcript, expectedName) => {
    expect(extractNote(transcript).candidateName).toBe(expectedName);
  });

  test("is null when no name is spoken", () => {
    expect(
      extractNote("Talked to a man from Lisbon on the train, never got his name.").candidateName,
    ).toBeNull();
  });

  test("is kept apart from the nickname", () => {
    expect(extractNote("Met Katherine, everyone calls her Kit.")).toMatchObject({
      candidateName: "Katherine",
      nickname: "Kit",
    });
  });

  test("is not replaced by a known person who is only mentioned", () => {
    expect(
      extractNote("Met Tobias at Rachel's housewarming.", { knownNames: ["Rachel"] }).candidateName,
    ).toBe("Tobias");
  });
});

describe("birthday", () => {
  test.each([
    ["Kofi, sixty-five on the 27th of May.", { day: 27, month: 5, year: 1962 }],
    ["Kofi's birthday is the last day of June.", { day: 30, month: 6 }],
    ["Kofi is a Christmas Day baby.", { day: 25, month: 12 }],
    ["We celebrated Kofi's birthday tonight although it's really on the 13th.", { day: 13, month: 1 }],
    ["Kofi loves markets, hits one in every city. His birthday is May 3rd.", { day: 3, month: 5 }],
    ["She's a court reporter, birthday's May 26th. Her name, right, is Tallulah.", { day: 26, month: 5 }],
    ["Kofi turns 30 on Saturday.", { day: 16, month: 1, year: 1997 }],
    ["Kofi was born on may two nineteen ninety one.", { day: 2, month: 5, year: 1991 }],
    ["Kofi is turning the big 5-0 on March 3rd.", { day: 3, month: 3, year: 1977 }],
    ["Kofi's birthday is March 3rd, no, April.", { day: 3, month: 4 }],
    ["Saw Kofi. We celebrated his birthday today but the real day is on Tuesday.", { day: 12, month: 1 }],
    ["Saw Kofi, his birthday was on Tuesday.", { day: 5, month: 1 }],
    ["Kofi's birthday is the 6th of December, no wait, the 16th.", { day: 16, month: 12 }],
  ])('is read from "%s"', (transcript, expectedBirthday) => {
    expect(extractNote(transcript).birthday).toEqual(expectedBirthday);
  });

  test.each([
    ["it is someone else's", "Saw Kofi. His wife's birthday is June 3rd."],
    ["it is the speaker's", "Saw Kofi. I told him my birthday is June 3rd."],
    ["its owner is in an earlier clause", "Kofi wanted ideas for his wife's birthday, which is April 10th."],
    ["a pronoun refers to a relative", "Kofi is taking his wife away for her birthday, which is May 15th."],
    ["it is a thing's", "Kofi's shop has its tenth birthday on July 29th."],
    ["the date is retracted", "Kofi's birthday is March 3rd, no sorry, that's his sister's."],
    ["the date is approximate", "Kofi had his birthday a few weeks back."],
    ["the date is said not to be one", "Kofi's name day is October 15th, not his birthday."],
    ["only the party has a date", "Kofi's birthday party is on Saturday."],
    ["the years are not an age", "Saw Kofi. He'll be two years sober on May 5th."],
    ["the speaker is unsure", "Kofi's birthday is either the 4th or the 5th of May."],
    ["the day is unknown", "Kofi's birthday is in June."],
    ["the day does not exist", "Kofi's birthday is February 31st."],
  ])("is null when %s", (_, transcript) => {
    expect(extractNote(transcript).birthday).toBeNull();
  });

  test("stays a fact when its digits are ambiguous", () => {
    expect(extractNote("Kofi's birthday is 4/3/1991.")).toMatchObject({
      birthday: null,
      facts: ["Birthday is 4/3/1991"],
    });
  });
});

describe("interests", () => {
  test("are split from a list", () => {
    expect(extractNote("Mina loves jazz, trail running and old maps.").interests).toEqual([
      "jazz",
      "trail running",
      "old maps",
    ]);
  });

  test("include a hobby that is in no word list", () => {
    expect(extractNote("Saw Mina. She's really into zorbing.").interests).toEqual(["zorbing"]);
  });

  test.each([
    ["someone else's hobby", "Saw Mina. Her husband loves golf."],
    ["the speaker's hobby", "Saw Mina. I love golf."],
    ["a dislike", "Saw Mina. She can't stand golf."],
    ["a former hobby", "Saw Mina. She used to play golf."],
  ])("exclude %s", (_, transcript) => {
    expect(extractNote(transcript).interests).toEqual([]);
  });
});

describe("events", () => {
  test("have no date words in their text", () => {
    expect(extractNote("Saw Omar. His driving test is on Thursday morning.").events).toEqual([
      { kind: "milestone", text: "Driving test", date: "2027-01-14" },
    ]);
  });

  test("have no description of the person in their text", () => {
    expect(extractNote("Lena from payroll is flying to Peru on the 20th.").events).toMatchObject([
      { text: "Flying to Peru" },
    ]);
  });

  test("take their date from a later clause", () => {
    expect(extractNote("Omar is going to Peru, he leaves on the 20th.").events).toEqual([
      { kind: "trip", text: "Going to Peru", date: "2027-01-20" },
    ]);
  });

  test("are split from a liking in text without punctuation", () => {
    expect(
      extractNote("met omar he likes cooking and supports chelsea getting married in august").events,
    ).toEqual([{ kind: "milestone", text: "Getting married", date: "2027-08-01" }]);
  });

  test("are listed once when repeated", () => {
    expect(
      extractNote("Omar is getting married on June 5th. The wedding is on June 5th in Porto.").events,
    ).toHaveLength(1);
  });

  test.each([
    ["someone else's trip", "Saw Omar. His sister is flying to Peru on the 20th."],
    ["the trip of the person's roommate", "Saw Omar. Omar's roommate is going to Peru on the 20th."],
    ["the speaker's trip", "Saw Omar. I'm flying to Peru on the 20th."],
    ["a past trip", "Saw Omar. He got back from Peru on Tuesday."],
    ["a cancelled trip", "Saw Omar. He was supposed to fly to Peru on the 20th but it's cancelled."],
  ])("exclude %s", (_, transcript) => {
    expect(extractNote(transcript)).toMatchObject({ events: [], followUps: [] });
  });
});

describe("follow-ups", () => {
  test("have no fillers in their text", () => {
    expect(extractNote("Saw Lena. I need to, um, you know, send her the, like, podcast.").followUps).toEqual([
      { text: "Send her the podcast", dueDate: null },
    ]);
  });

  test('take their date from "I\'ll do it"', () => {
    expect(extractNote("Saw Lena. I said I'd proofread her essay, I'll do it Monday.").followUps).toEqual([
      { text: "Proofread her essay", dueDate: "2027-01-11" },
    ]);
  });

  test('take their date from "the day before"', () => {
    expect(extractNote("Lena has her exam on March 13th. Wish her luck the day before.").followUps).toEqual([
      { text: "Wish her luck", dueDate: "2027-03-12" },
    ]);
  });

  test("keep a date that describes their object", () => {
    expect(extractNote("Saw Lena. Text her about Saturday's game.").followUps).toMatchObject([
      { text: "Text her about Saturday's game" },
    ]);
  });

  test("are found early in a long note", () => {
    const transcript = `Saw Lena. I need to renew her parking permit. ${"She has two cats. ".repeat(12)}`;

    expect(extractNote(transcript).followUps).toEqual([{ text: "Renew her parking permit", dueDate: null }]);
  });

  test("name the object that a pronoun stands for", () => {
    expect(extractNote("Saw Lena. I still have her drill, need to return it.").followUps).toEqual([
      { text: "Return her drill", dueDate: null },
    ]);
  });

  test.each([
    ["the other person's promise", "Saw Lena. She said she'd send me the podcast."],
    ["a promise told with the person's name", "Tomasz will email the quote tomorrow."],
    ["a finished task", "Saw Lena. I already sent her the podcast."],
  ])("exclude %s", (_, transcript) => {
    expect(extractNote(transcript).followUps).toEqual([]);
  });
});

describe("facts", () => {
  test("are worded without their subject", () => {
    expect(extractNote("Saw Lena. Um, so she works as a night nurse apparently.").facts).toEqual([
      "Works as a night nurse",
    ]);
  });

  test("keep the subject when it is someone else", () => {
    expect(extractNote("Saw Lena. Her son lives in Perth and works in mining.").facts).toEqual([
      "Her son lives in Perth and works in mining",
    ]);
  });

  test("include a plan without a date", () => {
    expect(extractNote("Saw Lena. She wants to move to Portugal someday.").facts).toEqual([
      "Wants to move to Portugal someday",
    ]);
  });

  test("are listed once when repeated", () => {
    expect(extractNote("Saw Lena. She has two cats. She has two cats.").facts).toEqual(["Has two cats"]);
  });

  test.each([
    ["how we met", "Sat next to a beekeeper on the ferry, Maud.", "Beekeeper"],
    ["an event", "Lena from payroll is flying to Peru on the 20th.", "From payroll"],
    ["an interest", "Saw Lena. She's a dentist and a keen gardener.", "Dentist"],
  ])("include a description that shares its clause with %s", (_, transcript, expectedFact) => {
    expect(extractNote(transcript).facts).toContain(expectedFact);
  });

  test("spell out a negation that loses its verb", () => {
    expect(extractNote("Saw Lena. She isn't working at the bank any more.").facts).toEqual([
      "Not working at the bank any more",
    ]);
  });

  test.each([
    ["a self-correction", "Bumped into April Jones, sorry April James, born on May 3rd."],
    ["a courtesy title", "Saw Frau Niederberger today."],
    ["a fragment", "Saw Lena. Loves it."],
  ])("exclude %s", (_, transcript) => {
    expect(extractNote(transcript).facts).toEqual([]);
  });

  test("exclude small talk", () => {
    expect(extractNote("Saw Lena today. It was good to see her. We chatted for a bit.").facts).toEqual([]);
  });
});

describe("how we met", () => {
  test("excludes the topic of the conversation", () => {
    expect(extractNote("Lovely chat on the train about growing tomatoes on a balcony").howWeMet).toBe(
      "Met on the train",
    );
  });

  test("capitalizes the host's name in lowercase text", () => {
    expect(extractNote("met priya at sam's wedding").howWeMet).toBe("Met at Sam's wedding");
  });

  test("names who made the introduction", () => {
    expect(extractNote("Coffee with Priya, introduced by Tina.").howWeMet).toBe("Met through Tina");
  });
});

describe("group hint", () => {
  test.each([
    ["Book Club", "Met Lena at book club."],
    ["Family", "Dinner with my cousin Jo."],
    ["Family", "Called Mum."],
    ["Work", "Lunch with my colleague Tom."],
    ["University", "Met Tom in my statistics lecture."],
    ["Sam's wedding", "Met Priya at Sam's wedding."],
    ["Web Summit", "Met Priya at Web Summit."],
    [null, "Saw Priya. Her family lives in Pune."],
  ])('is %s for "%s"', (expectedGroup, transcript) => {
    expect(extractNote(transcript, { groupNames: ["Book Club", "Family"] }).groupHint).toBe(expectedGroup);
  });
});

test("extracts every field from lowercase text without punctuation", () => {
  const transcript =
    "met lena at the climbing gym her birthday is march 4th she loves ceramics she's flying to lisbon on the 20th i said i'd send her that podcast by friday";

  expect(extractNote(transcript)).toMatchObject({
    candidateName: "Lena",
    birthday: { day: 4, month: 3 },
    howWeMet: "Met at the climbing gym",
    interests: ["ceramics"],
    events: [{ kind: "trip", date: "2027-01-20" }],
    followUps: [{ text: "Send her the podcast", dueDate: "2027-01-15" }],
  });
});

describe("another language", () => {
  test.each([
    "Ich habe Lena im Kletterzentrum getroffen, ihr Geburtstag ist am 4. April.",
    "Hoy conocí a Lena, le encanta la cerámica.",
    "Сегодня встретил Лену, она любит керамику.",
  ])('yields nothing for "%s"', (transcript) => {
    expect(extractNote(transcript)).toEqual(createEmptyExtraction());
  });

  test("yields only a known name", () => {
    expect(
      extractNote("Heute Lena getroffen, sie liebt Jazz.", { locale: "de-DE", knownNames: ["Lena Fischer"] }),
    ).toEqual({
      ...createEmptyExtraction(),
      candidateName: "Lena",
      sourceRanges: [{ kind: "name", start: 6, end: 10 }],
    });
  });

  test("yields a known name in a script without spaces", () => {
    expect(extractNote("今天见了李明，他喜欢下棋。", { knownNames: ["李明"] }).candidateName).toBe("李明");
  });

  test("as the locale does not hide an English note", () => {
    expect(extractNote("Met Lena at the gym, she loves ceramics.", { locale: "de-DE" }).interests).toEqual([
      "ceramics",
    ]);
  });
});

describe("any string", () => {
  const fragmentArbitrary = fc.constantFrom(
    ..."Met Lena|she's|her birthday is|born|turns 200|February 29th|the 31st|1/1/9999|0/0|in 400 years|last Friday|flying to|loves|I need to send|at the conference|goes by|no, sorry|um|and|constructor|__proto__|'s|,|.|-|\n|😀|İ".split(
      "|",
    ),
    "X".repeat(600),
  );
  const transcriptArbitrary = fc.oneof(
    fc.string({ unit: "binary" }),
    fc
      .array(fc.oneof({ arbitrary: fragmentArbitrary, weight: 5 }, { arbitrary: fc.string(), weight: 1 }), {
        maxLength: 30,
        size: "max",
      })
      .map((parts) => parts.join(" ")),
  );
  const assertProperty = (check: (transcript: string) => void) =>
    fc.assert(fc.property(transcriptArbitrary, check), { seed: 6, numRuns: 200 });

  test("gives a valid Extraction", () => {
    assertProperty((transcript) => {
      extractionSchema.parse(extractNote(transcript));
    });
  });

  test("gives texts that fit the input limits", () => {
    assertProperty((transcript) => {
      const { candidateName, groupHint, howWeMet, interests, facts, followUps, events } =
        extractNote(transcript);
      personNameSchema.nullable().parse(candidateName);
      groupNameSchema.nullable().parse(groupHint);
      howWeMetSchema.nullable().parse(howWeMet);
      interestSchema.array().parse(interests);
      factTextSchema.array().parse(facts);
      reminderTitleSchema.array().parse([...followUps, ...events].map(({ text }) => text));
    });
  });

  test("gives ordered source ranges inside the transcript", () => {
    assertProperty((transcript) => {
      const offsets = [
        ...extractNote(transcript).sourceRanges.flatMap(({ start, end }) => [start, end]),
        transcript.length,
      ];
      expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
    });
  });
});
