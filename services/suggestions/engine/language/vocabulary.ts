// Open-class words that matter for sorting. The generated lexicon covers the rest of English.
import { createWordSet } from './wordSet';

export const CONTACT_VERBS = createWordSet(`
  call ring phone email e-mail text txt message msg dm whatsapp ping contact chase ask tell reply
  respond facetime speak talk nudge remind`);

/** Verbs whose object is often a list of things. */
export const LIST_VERBS = createWordSet(`
  buy get order grab pick pack bring take add need fetch collect restock reorder wash clean return
  charge find sell donate print put make cook iron replace`);

/** Verbs that read as an instruction at the start of a clause, even when they are also nouns. */
export const TASK_VERBS: ReadonlySet<string> = new Set([
  ...CONTACT_VERBS,
  ...LIST_VERBS,
  ...createWordSet(`
    alert answer apologise apologize apply archive arrange assemble attend backup bake bleed block
    book borrow brush cancel change check choose chop chuck claim clear close compare complete
    confirm copy create cut decide declutter defrost delete deliver deploy deposit descale deworm do
    double-check download draft drink drop dust eat edit empty enrol enroll exchange feed figure
    file fill finalise finalize finish fix flag fold follow forward freeze give go google hand hang help
    hire hoover install invite invoice join learn leave listen load lock log look mail mark measure
    meet mend mop move mow notify open organise organize paint pay plan plant polish post practice practise
    prep prepare proofread prune read rebook record recycle refill register remove renew repair
    repot report request reschedule research resend reserve reset restart review revise rewrite rsvp
    run save scan schedule scrub search see send set sew share ship shred sign sort start stop
    stretch study submit swap sweep switch sync test thank throw tidy top transfer trim try turn
    unblock unload unpack unsubscribe update upgrade upload vacuum venmo visit vote wake walk watch
    water weed wipe wrap write`),
]);

/** Verbs that can take a whole clause as their object: "check the oven is off". */
export const CLAUSE_TAKING_VERBS = createWordSet(`
  tell text txt ask check double-check make ensure remind message msg email confirm let warn see
  verify mention explain say notify`);

/** Verbs of state and opinion, which are not instructions. */
export const STATIVE_VERBS = createWordSet(`
  love hate like feel think wonder wish hope seem guess know miss prefer believe reckon mean cost
  want live belong owe own suppose bet agree enjoy sound taste smell weigh contain hurt suck`);

/** Further verbs whose -s form after a noun is a verb rather than a plural. */
export const THIRD_PERSON_VERBS = createWordSet(`
  take go come say work open close shut start end finish expire renew arrive leave land use need
  make get keep help look wear eat recommend swear begin last do give turn happen charge sell`);

export const RESCHEDULING_VERBS = createWordSet('move reschedule change push switch');

/** Past forms that often report a plan: "booked the dentist Friday". */
export const PLAN_VERBS = createWordSet(
  'moved rescheduled booked pushed changed postponed scheduled confirmed arranged planned invited',
);

/** "An alarm for six" is due at six, unlike "a table for Friday". */
export const ALERT_NOUNS = createWordSet('reminder alarm alert timer notification');

/** Appointments and the people or places that stand for one. */
export const EVENT_NOUNS = createWordSet(`
  appointment appt apt meeting mtg interview dentist doctor doc dr gp vet optician optometrist
  physio therapy therapist counselling counseling hygienist orthodontist chiropractor dermatologist
  pediatrician midwife hospital clinic checkup check-up scan jab vaccine vaccination surgery haircut
  hairdresser barber massage nail lesson class lecture seminar exam test quiz practice rehearsal
  training workshop webinar conference standup stand-up retro demo presentation review call session
  shift party wedding funeral dinner lunch brunch breakfast coffee drink bbq barbecue picnic date
  playdate sleepover concert gig show match game recital cinema movie theatre theater pub flight
  train ferry taxi pickup pick-up dropoff drop-off delivery collection viewing inspection mot
  service plumber electrician engineer cleaner builder deadline gym yoga pilates swimming football
  soccer tennis choir club event visit trip reservation booking catchup catch-up alarm reminder`);

/** Nouns that name a job on their own. */
export const CHORE_NOUNS = createWordSet(`
  laundry washing ironing dish hoovering vacuuming cleaning shopping grocery bin trash recycling
  garbage rubbish rent bill tax invoice expense timesheet homework essay assignment report paperwork
  form application renewal insurance prescription refill med pill vitamin tablet inhaler medication
  antibiotic present gift card refund payment mortgage fee fine ticket passport visa permit stamp
  petrol gas workout exercise stretch change paracetamol ibuprofen loo veg wipe tissue licence
  license cheque survey thing stuff letter parcel package contract slide membership subscription cv
  budget reimbursement admin`);

/** Chores that are a task of their own in a list, never a further object: "feed cat, laundry". */
export const ACTIVITY_NOUNS = createWordSet(`
  laundry washing ironing dishes hoovering vacuuming cleaning shopping groceries bins recycling
  homework gym workout yoga haircut timesheet expenses taxes admin meds emails`);

/** Nouns that label a value to keep. */
export const FACT_NOUNS = createWordSet(`
  code passcode password pw pin combination combo number num ref reference id username login wifi
  wi-fi address postcode zip size measurement dimension width height length depth weight colour color
  shade model serial plate reg seat row gate platform level floor bay locker room spot name nickname
  extension ext pressure ratio recipe quote dose dosage setting temperature temp type version score
  price rate hour birthday bday anniversary favourite favorite fav fave allergy allergic total limit
  mileage reading`);

export const ANNIVERSARY_WORDS = createWordSet('birthday bday anniversary born');

export const UNITS = createWordSet(`
  cup tsp tbsp teaspoon tablespoon inch foot feet ft cm mm m km k mile metre meter kg g gram lb oz
  ounce pound ml l litre liter pint gallon mg percent % degree psi bar mph dollar euro quid buck
  cent pence p each star point time price off dose tank size scale ratio people x year month week
  day hour minute`);

export const STREET_NOUNS = createWordSet(
  'street st road rd avenue ave lane ln crescent terrace boulevard blvd square gardens',
);

/** Words that make a bare hour or a date mean the evening or the morning. */
export const EVENING_WORDS = createWordSet(`
  dinner supper tea drinks pub bar party cinema movie film concert gig theatre theater bed bedtime
  quiz takeaway restaurant table curry pizza karaoke`);
export const MORNING_WORDS = createWordSet('alarm wake breakfast sunrise');
