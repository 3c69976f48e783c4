import { createWordSet } from "./wordSet";

/**
 * Semantic classes that the models see as features. No class decides a field by itself.
 * A word is looked up as spoken, then by its lemma, and takes the first class that lists it.
 */
export const WORD_CLASSES = {
  PARENT: createWordSet(`
    mum mom mam mummy mommy mammy mama mamma ma dad daddy papa pa pop pops nan nana nanna nani gran granny
    grandma grandpa grandad granddad gramps grampa nonna nonno oma opa abuela abuelo amma appa ammi abba
    baba dadi dada lola lolo bubbe yiayia babcia teta mamaw papaw meemaw
    vovo halmeoni harabeoji tata babushka dedushka baachan obaachan nainai zayde mormor farmor morfar farfar
    grammy grandmama abuelita abuelito ouma oupa paati thatha jiddo sitti pappou dziadek
  `),
  RELATIVE: createWordSet(`
    mother father parent sister brother sibling son daughter kid child children wife husband hubby missus
    partner girlfriend boyfriend fiance fiancee spouse cousin niece nephew grandson granddaughter grandchild
    grandchildren grandkids grandmother grandfather grandparents twin twins eldest oldest youngest toddler
    stepson stepdaughter stepdad stepmom stepmum godson goddaughter godmother godfather grandbaby stepmother
    stepfather
  `),
  TITLE: createWordSet(`
    dr mr mrs ms mx miss prof professor doctor sir madam dame aunt auntie aunty uncle tia tio tita tito
    coach pastor rabbi imam reverend rev fr captain sergeant sgt officer chief sensei senor senora mister
    dona herr frau monsieur madame sheikh barrister oga kuya tanty tante oom doctora signor signora pani
    alhaji alhaja mzee ustad ustadh shri smt pak ibu khun bac zia zio deacon elder bishop tannie agha sahiba
    comadre compadre colonel
    councillor councilman councilwoman alderman senator mayor judge constable detective lieutenant corporal
    haji hajji hajja kyrios kyria abang encik puan cikgu datuk senorita senhor senhora maestro monsignor
  `),
  HONORIFIC: createWordSet(`
    bhai bhaiya ji san sahib saab garu bey hanim didi akka chachi chacha abi abla teyze amca hoca usta
    sunbae unni unnie oppa hyung noona nuna ssi nim senpai kun sama baji apa bhabhi babu chechi chettan
    machan jaan joon khanum khanom laoshi shifu ayi
  `),
  INTERJECTION: createWordSet(`
    ay aye ach och oi oy yo hey hi wow gosh jeez blimey crikey righto alright lawd god omg phew bro bruh nah
    duw vallahi wallah wallahi yalla yani inshallah mashallah alhamdulillah bueno pues oye vale dios alors
    bon bref voila oui allora dunque ecco ja naja tja nou entao nossa eto ano aigoo aiya aiyo wah arre yaar
    achha accha haan eish yoh haibo abeg omo sawa mais che gente
    oops ope ooh lord lordy y'all ayun naku kia ora howdy cheers
  `),
  ASSOCIATE: createWordSet(`
    friend mate buddy pal colleague coworker boss manager neighbour neighbor roommate flatmate housemate
    classmate teammate batchmate client customer landlord landlady mentor supervisor
  `),
  HUMAN: createWordSet(`
    guy man woman lady girl boy chap bloke fella fellow lad lass gentleman dude person gal
  `),
  JOB: createWordSet(`
    nurse teacher plumber electrician dentist lawyer attorney solicitor engineer analyst developer
    programmer designer architect accountant bookkeeper chef barista bartender waiter waitress florist
    carpenter joiner builder contractor mechanic driver pilot paramedic pharmacist vet midwife physio
    physiotherapist therapist surgeon journalist editor translator librarian farmer welder surveyor
    recruiter instructor trainer tutor lecturer agent cleaner tailor realtor consultant receptionist postdoc
    researcher scientist radiographer roofer plasterer hairdresser barber stylist sitter babysitter nanny
    carer caterer firefighter technician director founder cofounder owner buyer rep supplier vendor investor
    banker broker inspector caretaker assistant apprentice intern student volunteer worker ceo cto cfo coo
    cio vp hr ops
    guard lifeguard cashier foreman operator photographer cook steward secretary auditor actuary optician
    optometrist cardiologist dispatcher courier butcher locksmith glazier scaffolder arborist dietitian
    psychologist psychiatrist geologist biologist economist illustrator paralegal interpreter coordinator
    postie postman barback groomer deckhand sparky keeper bassist drummer referee mover
  `),
  NATIONALITY: createWordSet(`
    american australian brazilian british canadian chinese colombian danish dutch egyptian ethiopian
    filipino filipina finnish french german ghanaian greek haitian hungarian indian iranian irish italian
    jamaican japanese kenyan kiwi korean lebanese mexican nigerian norwegian pakistani polish portuguese
    romanian russian scottish somali spanish swedish swiss syrian thai turkish ukrainian vietnamese welsh
    armenian afghan albanian algerian argentinian austrian bangladeshi belgian bosnian bulgarian cambodian
    chilean croatian cuban czech english eritrean fijian indonesian iraqi israeli kurdish malaysian moroccan
    nepali palestinian peruvian punjabi samoan serbian sicilian sudanese taiwanese tamil tongan ugandan
    venezuelan zimbabwean
  `),
  PET: createWordSet(
    `dog cat puppy kitten pup greyhound spaniel beagle terrier labrador horse pony parrot rabbit tortoise hamster`,
  ),
  BIRTHDAY: createWordSet(`birthday birthdays bday born birthdate dob birth`),
  LIKE: createWordSet(`love likes liked enjoy adore prefers fancies digs loves enjoys adores`),
  KEEN: createWordSet(`
    obsessed keen fond mad crazy nuts passionate hooked addicted interested devoted glued daft potty bonkers
  `),
  FAN: createWordSet(`
    fan nut nerd geek buff enthusiast lover addict fanatic freak junkie supporter aficionado obsessive snob
    fiend devotee collector connoisseur
  `),
  AVID: createWordSet(`avid amateur huge massive big serious diehard lifelong`),
  PASTIME: createWordSet(`
    hobby passion pastime obsession interest favourite favorite fun relax unwind pleasure hobbies interests
  `),
  PRACTISE: createWordSet(`
    play collect follow support watch listen practise practice learn grow keep plays collects follows
    supports watches listens grows keeps
  `),
  DISLIKE: createWordSet(`
    hate loathe detest dislike despise allergic stand abide terrified scared afraid bored avoid hates hated
    loathes
  `),
  CEASE: createWordSet(`used quit stopped gave given former formerly ex packed dropped retired`),
  CANCEL: createWordSet(`cancel cancelled canceled scrapped supposed meant`),
  RESCHEDULE: createWordSet(`postponed preponed pushed rescheduled delayed`),
  SAY: createWordSet(`said says told telling saying mentioned reckons`),
  INTEND: createWordSet(`
    need promise offered agreed volunteered want remember remind forget plan intend
  `),
  MEET: createWordSet(`met meet introduced bumped matched`),
  TALK: createWordSet(`
    talked spoke chatted chatting talking rang phoned saw visited facetimed caught texted messaged
  `),
  TRAVEL: createWordSet(`
    fly flight travel travelling traveling trip holiday holidays vacation cruise heading headed heads leaves
    leaving sails visiting tour honeymoon pilgrimage safari backpacking depart jetting abroad overseas umrah
    hajj expedition getaway camino trek roadtrip
  `),
  MILESTONE: createWordSet(`
    wedding marry married marriage nikah engagement anniversary exam examination test finals viva thesis
    dissertation defense defence defend graduate graduation convocation surgery operation op replacement
    replaced transplant biopsy scan chemo procedure bypass due baby interview audition retire retirement
    move relocate shifting marathon triathlon ironman race ceremony citizenship launch opens opening
    premiere recital exhibition internship residency job closing baptism christening ordination hearing
    trial tournament championship competition starts starting begins joining deploys paternity maternity
    angiogram colonoscopy mri cataract posting transfers promotion promoted vows adoption discharge emigrate
    tribunal naturalization inauguration debut final grading inaugural
  `),
  CONTACT: createWordSet(`
    send email text call ring phone message ping whatsapp dm forward share mail post ship courier bring lend
    return give drop introduce connect invite ask check book order buy pay venmo transfer rsvp reply confirm
    arrange organise organize print thank congratulate wish tell find owe telephone apologise apologize
    nudge chase schedule
  `),
  GATHERING: createWordSet(`
    party conference summit congress convention expo fair festival meetup mixer networking workshop seminar
    lecture class course training orientation induction offsite retreat reunion reception gala fundraiser
    barbecue bbq picnic potluck housewarming funeral wake hackathon panel event club group society quiz
    cleanup camp gig
  `),
  VENUE: createWordSet(`
    gym park library market church mosque temple synagogue school daycare nursery preschool playground
    pickup office site ward clinic hospital shelter queue train plane ferry bus taxi cab airport hostel
    hotel campsite pub bar cafe booth pool allotment hinge bumble tinder
  `),
  ACTIVITY: createWordSet(`
    football soccer rugby cricket tennis badminton squash padel pickleball golf hockey baseball basketball
    netball volleyball softball hurling bowls bowling darts snooker chess poker bridge mahjong dominoes
    backgammon scrabble bingo sudoku crossword puzzle jigsaw yoga pilates zumba crossfit karate judo
    taekwondo jitsu boxing kickboxing fencing archery climbing bouldering hiking trekking camping running
    jogging cycling biking swimming surfing sailing rowing kayaking canoeing paddleboarding diving skiing
    snowboarding skating skateboarding fishing hunting birdwatching birding gardening foraging cooking
    baking sourdough brewing knitting crochet sewing quilting embroidery weaving pottery ceramics painting
    drawing sketching watercolour watercolor calligraphy origami woodworking photography reading poetry
    novel fiction comic manga anime gaming game film movie cinema theatre theater opera ballet jazz music
    vinyl karaoke singing choir dancing dance salsa tango guitar piano violin cello ukulele banjo drum bass
    saxophone fiddle flute improv astronomy genealogy lego houseplant orchid podcast cyclist runner swimmer
    gardener reader gamer foodie birder hiker climber knitter golfer surfer skier sketch paint knit sew bake
    garden surf ski sail swim cycle climb hike sing cook fish dive scuba ballroom fermenting walker
    birdwatcher rower quilter angler museum snowshoe paraglide paragliding kitesurfing windsurfing orienteering
    falconry whittling meditate meditating capoeira flamenco samba bocce quilt skateboard longboard
    powerlifting weightlifting handball lacrosse curling polo burlesque audiobook harp harmonica accordion
    trumpet clarinet cribbage stargazing geocaching beekeeping cosplay musicals trivia
  `),
};

export type WordClass = keyof typeof WORD_CLASSES;

/** Nouns that say what someone is. */
export const ROLE_CLASSES: readonly (WordClass | null)[] = [
  "PARENT",
  "RELATIVE",
  "TITLE",
  "ASSOCIATE",
  "HUMAN",
  "JOB",
];

/** Words that make no fact by themselves: "guy", "loves it". */
export const UNINFORMATIVE_CLASSES: readonly (WordClass | null)[] = [
  "HUMAN",
  "HONORIFIC",
  "INTERJECTION",
  "LIKE",
  "FAN",
  "PASTIME",
  "DISLIKE",
  "BIRTHDAY",
  "SAY",
  "TALK",
  "MEET",
];

const CLASSES_BY_WORD = new Map(
  Object.entries(WORD_CLASSES)
    .reverse()
    .flatMap(([wordClass, words]) => [...words].map((word) => [word, wordClass as WordClass])),
);

export function getWordClass(word: string, lemma: string): WordClass | null {
  return CLASSES_BY_WORD.get(word) ?? CLASSES_BY_WORD.get(lemma) ?? null;
}
