import { createPhraseList, createWordSet } from "./wordSet";

export const FAMILY_TITLES = createWordSet(`aunt auntie aunty uncle`);

/** Phrases that suggest a group when they describe the person or where the speaker met them. */
export const GROUP_CUES = {
  Work: createPhraseList(`
    colleague, coworker, co worker, workmate, my boss, new boss, my manager, new manager, our team, my team,
    at work, from work, the office, our office, office party, offsite, new hire, new starter, intern,
    client, standup, onboarding, from hr, from accounting, from accounts, from finance, from marketing,
    from sales, shift
  `),
  University: createPhraseList(`
    uni, university, college, campus, lecture, seminar, dorm, dormitory, freshers, lab partner, study group,
    grad school, coursemate, my professor
  `),
};

export const EVENT_NOUNS = createWordSet(`
  conference conf con summit expo festival fest meetup hackathon convention congress symposium forum retreat
  bootcamp reunion
`);

/** Events that take their name from the host. */
export const HOSTED_EVENT_NOUNS = createWordSet(`
  wedding party housewarming birthday barbecue bbq dinner brunch picnic potluck shower christening baptism
  graduation engagement reception launch drinks do
`);
