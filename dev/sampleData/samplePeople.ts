/** Days count from today, so the sample looks current on any date. Everyone here is fictional. */
export interface SamplePerson {
  name: string;
  nickname?: string;
  howWeMet?: string;
  birthday?: { inDays: number; turningAge?: number };
  groupNames: string[];
  interests?: string[];
  facts?: string[];
  notes?: { daysAgo: number; transcript: string; isTyped?: boolean }[];
  followUps?: { text: string; inDays?: number }[];
  events?: { kind: "trip" | "milestone"; title: string; inDays: number }[];
}

export const SAMPLE_PEOPLE: SamplePerson[] = [
  {
    name: "Lena",
    nickname: "Leni",
    howWeMet: "Met at the climbing gym",
    birthday: { inDays: 54 },
    groupNames: ["Climbing"],
    interests: ["ceramics", "bouldering", "fado"],
    facts: ["Works as a night nurse", "Has a greyhound called Pixel"],
    notes: [
      {
        daysAgo: 0,
        transcript:
          "Talked to Lena after climbing. She's a night nurse, flying to Lisbon on the 20th to hear some fado. I'll send her the podcast by Friday.",
      },
      {
        daysAgo: 12,
        transcript: "Met Lena at the climbing gym, she loves ceramics and has a greyhound called Pixel.",
      },
    ],
    followUps: [{ text: "Send the podcast", inDays: 6 }],
    events: [{ kind: "trip", title: "Flying to Lisbon", inDays: 11 }],
  },
  {
    name: "Amara Okafor",
    howWeMet: "Met on the second floor at work",
    groupNames: ["Work", "Climbing"],
    interests: ["sea swimming"],
    notes: [
      {
        daysAgo: 1,
        transcript: "Borrowed Amara's rope, I need to return it tomorrow. She has taken up sea swimming.",
      },
    ],
    followUps: [{ text: "Return the rope", inDays: 0 }],
  },
  {
    name: "Tomás Reyes",
    howWeMet: "Met in first-year halls",
    birthday: { inDays: 1, turningAge: 34 },
    groupNames: ["University"],
    interests: ["vinyl", "trail running"],
    facts: ["Moved back to Valencia"],
    notes: [
      {
        daysAgo: 3,
        transcript: "Long call with Tomás. He moved back to Valencia and is into vinyl and trail running.",
      },
    ],
  },
  {
    name: "June",
    birthday: { inDays: 140, turningAge: 68 },
    groupNames: ["Family"],
    interests: ["gardening"],
    notes: [
      {
        daysAgo: 6,
        transcript:
          "Sunday lunch with Aunt June. She has signed up for a ceramics class with her neighbour, and the house is finally sold.",
      },
    ],
    events: [{ kind: "milestone", title: "Moving house", inDays: 25 }],
  },
  {
    name: "Kenji Sato",
    howWeMet: "Met at the design offsite",
    groupNames: ["Work"],
    interests: ["jazz piano"],
    facts: ["Allergic to peanuts"],
    notes: [{ daysAgo: 9, transcript: "Kenji plays jazz piano and is allergic to peanuts.", isTyped: true }],
    followUps: [{ text: "Ask about his piano teacher" }],
  },
  {
    name: "Noor",
    birthday: { inDays: 92 },
    groupNames: ["University"],
    interests: ["film photography"],
    notes: [
      {
        daysAgo: 15,
        transcript: "Coffee with Noor. She got the job at the museum and is nervous about her first day.",
      },
    ],
    events: [{ kind: "milestone", title: "Starts her new job", inDays: 5 }],
  },
  {
    name: "Inês Carvalho",
    howWeMet: "Met through Amara",
    groupNames: ["Climbing"],
    interests: ["sourdough"],
    notes: [
      {
        daysAgo: 30,
        transcript: "Amara introduced me to Inês, who bakes sourdough and offered me some starter.",
      },
    ],
    followUps: [{ text: "Pick up the starter", inDays: -2 }],
  },
  { name: "Bjørn Dahl", groupNames: ["Work"], birthday: { inDays: 200, turningAge: 45 } },
  { name: "Dad", groupNames: ["Family"], interests: ["crosswords", "cricket"] },
];
