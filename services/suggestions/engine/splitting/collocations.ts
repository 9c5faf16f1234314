import { createWordSet } from '../language/wordSet';
import type { Token } from '../tokens';

/** The usual objects of verbs that also occur inside compounds such as "phone charge cable". */
const OBJECTS_BY_VERB = new Map(
  Object.entries({
    book: 'hotel table ticket car van room holiday cab',
    call: 'bank school work insurance pharmacy garage council landlord office supplier',
    change: 'bed sheet bedding password filter bulb battery address',
    charge: 'phone laptop watch headphone battery car camera tablet',
    check: 'email mail post oil tyre tire balance bank weather voicemail calendar train bus',
    clean: 'kitchen bathroom oven fridge car room house flat window toilet litter desk',
    email:
      'bank school work boss landlord council teacher accountant client tutor supervisor professor recruiter',
    feed: 'cat dog fish baby kid',
    mow: 'lawn grass',
    pack: 'bag lunch suitcase case kit gym',
    post: 'letter parcel card form package',
    print: 'ticket form label boarding photo',
    return: 'library book parcel package shoe dress call',
    start: 'laundry dinner dishwasher essay packing',
    update: 'cv resume address budget spreadsheet website laptop',
    walk: 'dog',
    wash: 'car hair dish sheet towel clothes bedding uniform',
    water: 'plant garden tomato flower lawn',
    wrap: 'present gift',
  }).map(([verb, nouns]) => [verb, createWordSet(nouns)]),
);

export function isUsualObject(verb: Token, noun: Token): boolean {
  return OBJECTS_BY_VERB.get(verb.word)?.has(noun.lemma) ?? false;
}
