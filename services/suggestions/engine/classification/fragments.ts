// A fragment has no verb: "bin bags", "dentist Friday", "locker 12 code 0930".
import { type DateParts, hasDayParts } from '../dates/dateParts';
import { DETERMINERS, PREPOSITIONS, QUESTION_WORDS } from '../language/functionWords';
import { isChoreNoun, isErrandNoun, isEventNoun } from '../language/grammar';
import { ANNIVERSARY_WORDS, FACT_NOUNS, TASK_VERBS, UNITS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, isContentToken, type Token } from '../tokens';
import { type Classification, labelsTime, statesOpinion } from './cues';

const LOCATION_WORDS = createWordSet('in under behind inside on at near above beside by opposite');
const CREATIVE_WORKS = createWordSet(
  'app game story novel song poem film movie podcast blog sketch tattoo website show series book painting',
);
const VALUE_MARKS = createWordSet('= " “ per but');
const MEASURE_WORDS = createWordSet(
  'min mins minutes hours hrs seconds secs wide long tall deep high cm mm inches psi degrees',
);
/** "Cheque into the bank", "something for Karen". */
const DESTINATION_WORDS = createWordSet('to into for');
const HEALTH_LOG_WORDS = createWordSet(`
  bp pulse temp temperature weight mood glucose headache migraine nausea dizzy fever cramps pain
  panic seizure asleep awake`);
const MAX_BARE_NOUN_LENGTH = 2;

function getLastToken(tokens: Token[]): Token {
  return getToken(tokens, tokens.length - 1);
}

/** True for "bike lock 7731", "paint colour: sage" and "1/2 cup rice to 1 cup water". */
function recordsValue(words: Token[]): boolean {
  const numberCount = words.filter((token) => token.kind === 'number').length;
  const last = getLastToken(words);
  if (MEASURE_WORDS.has(last.word)) return numberCount > 0;
  // "Milk x2" is a quantity to buy.
  if (last.kind === 'number' && !/^x\d|\dx$/.test(last.word)) return true;
  return words.some(({ word, lemma, kind }, index) => {
    if (kind === 'link' || VALUE_MARKS.has(word)) return true;
    if (FACT_NOUNS.has(lemma)) return numberCount > 0 || /^[:-]$/.test(getWord(words, index + 1));
    return numberCount > 1 && (UNITS.has(lemma) || word === 'to' || /^\d+(?:g|ml|oz)$/.test(word));
  });
}

/** True for "a cafe that only sells toast" and "podcast about quitting". */
function describesConcept(words: Token[], head: Token[]): boolean {
  const hasRelativeClause = words.some(
    ({ word }, index) =>
      QUESTION_WORDS.has(word) || word === 'you' || (word === 'that' && index > 0),
  );
  const hasSubject = words.some(({ word }) => word === 'about' || word === 'of');
  const isLongDescription =
    ['a', 'an'].includes(getWord(words, 0)) &&
    words.length > 4 &&
    !words.some(({ word }) => word === 'for');
  return (
    hasRelativeClause ||
    isLongDescription ||
    (hasSubject && CREATIVE_WORKS.has(getLastToken(head).word))
  );
}

function namesAction(words: Token[]): boolean {
  return words.some((token) => isErrandNoun(token) || TASK_VERBS.has(token.word));
}

/** True for "migraine at 3pm" and "last dose 8am", which record a time and plan nothing. */
function isLogEntry(words: Token[], date: DateParts): boolean {
  if (date.repeat || date.delayMin !== undefined) return false;
  if (hasDayParts(date) && !date.isToday) return false;
  const first = getToken(words, 0);
  // "Long day today".
  const describesToday = date.isToday === true && !date.time && first.wordClass === 'adjective';
  return (
    labelsTime(words) ||
    ((describesToday || HEALTH_LOG_WORDS.has(first.word)) && !namesAction(words))
  );
}

function classifyDatedFragment(words: Token[], head: Token[], date: DateParts): Classification {
  if (isLogEntry(words, date)) return 'memory';
  if (date.time || date.repeat) return 'clearTask';
  const isAnniversary = ANNIVERSARY_WORDS.has(getLastToken(head).word) && date.month !== undefined;
  const isDiaryEntry = date.isToday
    ? statesOpinion(words) || recordsValue(words)
    : statesOpinion(words) && !namesAction(words);
  return isAnniversary || isDiaryEntry ? 'memory' : 'clearTask';
}

export function classifyFragment(tokens: Token[], date: DateParts | undefined): Classification {
  const words = tokens.filter(
    ({ mention, kind, word }) => !mention && kind !== 'hashtag' && word !== '.' && word !== '!',
  );
  const prepositionIndex = words.findIndex((token) => PREPOSITIONS.has(token.word));
  const head = (prepositionIndex < 0 ? words : words.slice(0, prepositionIndex)).filter(
    isContentToken,
  );
  if (date) return classifyDatedFragment(words, head, date);
  if (statesOpinion(words) || recordsValue(words) || describesConcept(words, head)) return 'memory';

  // "Lots of washing to do".
  if (getWord(words, words.length - 2) === 'to' && TASK_VERBS.has(getLastToken(words).word)) {
    return 'likelyTask';
  }
  const headNoun = getLastToken(head);
  if (isEventNoun(headNoun)) return 'likelyTask';
  const isLocation =
    LOCATION_WORDS.has(getWord(words, prepositionIndex)) &&
    (DETERMINERS.has(getWord(words, prepositionIndex + 1)) || !isChoreNoun(headNoun));
  if (isLocation) return 'memory';
  if (FACT_NOUNS.has(headNoun.word) && words.length > 1) return 'memory';
  if (isErrandNoun(headNoun) || getWord(words, 0) === 'something') return 'likelyTask';
  if (words.some((token) => FACT_NOUNS.has(token.lemma))) return 'memory';
  const isBareNoun =
    words.length <= MAX_BARE_NOUN_LENGTH &&
    head.length > 0 &&
    head.every((token) => token.canBeNoun);
  const hasDestination =
    headNoun.canBeNoun && DESTINATION_WORDS.has(getWord(words, prepositionIndex));
  return isBareNoun || hasDestination || head.some(isErrandNoun) ? 'likelyTask' : 'memory';
}
