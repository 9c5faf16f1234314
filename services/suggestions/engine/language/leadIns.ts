// Openings that say what kind of thought follows. Each pattern matches words with a space after each.
import { getToken, getWord, type Token } from '../tokens';
import { matchWordPattern } from './phrases';
import { createWordSet } from './wordSet';

const ADVERBS =
  '(?:(?:really|also|still|just|probably|definitely|actually|urgently|maybe|seriously|do) ){0,3}';
const POLITE_REQUEST =
  '(?:(?:can|could|will|would) (?:you|u) |i (?:want|need) you to |(?:id|i would) like (?:you )?to )(?:please )?';
/** "On my to-do list", for which the app itself stands. */
const OWN_LIST =
  '(?:to|on|onto|in) my (?:(?:to do|todo|to-do|task|shopping|grocery|chore) )*(?:list|calendar|diary|reminders) (?:of (?:things to do|reminders|chores|tasks) )?';
const REMINDER_REQUEST = [
  `(?:add|put) ${OWN_LIST}|${OWN_LIST}(?:, )?(?:please )?(?:add|put) `,
  'tell me to |(?:ping|nudge) me (?:to |about )|give me a nudge (?:to |about )?',
  '(?:i )?dont want to forget (?:to |about )?',
  '(?:i need|i want|id like|i would like) (?:a reminder|to be reminded) (?:to |that |about |for |of )?',
  '(?:remind|alert|notify) me (?:to |that |about |of )?',
  '(?:set|create|add|make|give me|send me) (?:up |me )?(?:a |an )?(?:new )?reminder (?:for me )?(?:to |that |about |for |of )?',
  '(?:new )?reminder (?:to |that |about |for )?',
  '(?:dont|do not|mustnt|must not|cant) (?:let me )?forget (?:to |about |that )?',
  'remember to |(?:make|be) sure (?:to|i|we) ',
  '(?:todo|to-do) |(?:(?:things )?to do(?: list)?|tasks?|jobs|errands) (?:[:-] |\n |$)',
].join('|');
const OBLIGATION = [
  `(?:i think )?(?:(?:i|we|ive|weve) )?${ADVERBS}(?:(?:need|have|have got|got|ought) (?:to|2)|gotta|have gotta) `,
  `(?:i think )?(?:(?:i|we) )?${ADVERBS}(?:must|should) (?!have |be |i |we |say |admit )`,
  `(?:(?:id|we'd|i had|i) better|(?:i )?might as well|(?:its )?time to|(?:it )?would be good to) |better (?=(?:check|get|call|ring|book|do|go|start) )`,
  `(?:(?:im|i am|we're|i was) )?(?:supposed|meant) to `,
  `(?:i )?(?:keep (?:forgetting|meaning)|(?:(?:nearly|almost|totally|completely) )?forgot) to `,
].join('|');

const TASK_LEAD_IN_PATTERN = new RegExp(
  `^(?:(?:${POLITE_REQUEST})?(?:${REMINDER_REQUEST})|${POLITE_REQUEST}(?!believe|imagine)|${OBLIGATION})`,
);

/** Every word with which `TASK_LEAD_IN_PATTERN` can start. Other tokens skip the pattern. */
const TASK_LEAD_IN_FIRST_WORDS = createWordSet(`
  can could will would i id im ive we we'd we're weve remind alert notify set create add make give
  send new reminder dont do mustnt must cant remember be todo to-do to task really still just
  probably definitely urgently need have got ought gotta should supposed meant keep nearly
  almost totally completely forgot its it time better things tasks jobs errands might put on
  tell ping nudge`);

const OWN_LIST_PATTERN = new RegExp(`^${OWN_LIST}`);

const IDEA_NOUNS = createWordSet(`
  idea ideas thought quote fact tip hack trick dream observation theory insight realisation
  realization recommendation rec joke lyric concept premise reflection mantra`);

const MAX_COMPOUND_LENGTH = 3;

const MEMORY_LEAD_IN_PATTERN = new RegExp(
  `^(?:${[
    'what if|imagine|(?:i )?wonder|wouldnt it be|how come|it would be (?:cool|nice|great|fun|funny)',
    '(?:someone|somebody|they|there) (?:should|needs to|ought to) (?:be|make|invent|build|write|sell|do)',
    'fyi|til|today i learn(?:ed|t)|apparently|turns out|did you know|good to know|cant wait|looking forward',
    'for (?:future )?reference|for the record|for next time|lesson learn(?:ed|t)|keep in mind',
    '(?:remember|note) (?:that|when|how|:)|never(?! forget to| \\w+ed | paid| sent| got)|always|avoid|try not to|grateful|thankful|overheard',
  ].join('|')}) `,
);

const MEMORY_LEAD_IN_FIRST_WORDS = createWordSet(`
  what imagine i wonder wouldnt how it someone somebody they there fyi til today apparently turns
  did good for lesson keep remember note never always grateful thankful overheard avoid try cant
  looking`);

const NOTE_LEAD_IN_PATTERN =
  /^(?:note to self |mental note |(?:make a |quick )note (?:that |: )|note (?:that |: )|remember (?:that |: )?(?!to |when |how ))/;
const NOTE_LEAD_IN_FIRST_WORDS = createWordSet('note mental make quick remember');

/** The token count of "remind me to", "I need to" and the like at `index`, or 0. */
export function matchTaskLeadIn(tokens: Token[], index: number): number {
  if (!TASK_LEAD_IN_FIRST_WORDS.has(getWord(tokens, index))) return 0;
  return matchWordPattern(TASK_LEAD_IN_PATTERN, tokens, index);
}

/** The token count of "to my shopping list" and the like at `index`, or 0. */
export function matchOwnList(tokens: Token[], index: number): number {
  if (getWord(tokens, index + 1) !== 'my') return 0;
  return matchWordPattern(OWN_LIST_PATTERN, tokens, index);
}

/** The token count of "note to self" and the like, which can open either type, or 0. */
export function matchNoteLeadIn(tokens: Token[], index: number): number {
  if (!NOTE_LEAD_IN_FIRST_WORDS.has(getWord(tokens, index))) return 0;
  return matchWordPattern(NOTE_LEAD_IN_PATTERN, tokens, index);
}

/** True for "what if", "apparently" and the like. */
export function hasMemoryLeadIn(tokens: Token[], index: number): boolean {
  if (!MEMORY_LEAD_IN_FIRST_WORDS.has(getWord(tokens, index))) return false;
  return matchWordPattern(MEMORY_LEAD_IN_PATTERN, tokens, index) > 0;
}

/** True for a label such as "idea", "gift idea" or "short story idea". */
export function hasIdeaLabel(tokens: Token[], index: number): boolean {
  const labelTokens = tokens.slice(index, index + 3);
  if (!labelTokens.some((token) => IDEA_NOUNS.has(token.word))) return false;
  for (const [offset, token] of labelTokens.entries()) {
    // "Tip run" and "dream job application" are compounds, not labels.
    const next = getToken(tokens, index + offset + 1);
    const isLabel = !next.canBeNoun || tokens.length - index > MAX_COMPOUND_LENGTH;
    if (token.word === 'idea' || (IDEA_NOUNS.has(token.word) && offset < 2 && isLabel)) return true;
    const isArticle = offset === 0 && ['a', 'an', 'another'].includes(token.word);
    const isModifier = token.kind === 'word' && !['function', 'verb'].includes(token.wordClass);
    if (!isArticle && !isModifier) return false;
  }
  return false;
}
