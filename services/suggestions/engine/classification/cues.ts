// Phrases that show a thought's type wherever they stand in it.
import { isImperative } from '../language/grammar';
import { TASK_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, isContentToken, type Token } from '../tokens';

/** Only a `clearTask` may remind without the user's confirmation. */
export type Classification = 'clearTask' | 'likelyTask' | 'memory';

function createCuePattern(cues: string[]): RegExp {
  return new RegExp(` (?:${cues.join('|')}) `);
}

const OBLIGATION_PATTERN = createCuePattern([
  '(?=need)(?<! (?:no|dont|doesnt|didnt|you|never|only|people) )needs?',
  '(?=ha)(?<! (?:dont|doesnt|didnt|you) )ha(?:ve|s) to|(?:ive|weve) got to|gotta',
  'must(?! have| be)|(?:i|we) (?:really |probably )?should(?! have)|(?:should|must) be \\w+(?:ed|ne)',
  'remind me|reminder|dont forget|(?:forgot|forgetting|remember|(?<!its )supposed|meaning) to',
  'can (?:someone|somebody)|why havent (?:i|we)|wants (?:\\w+ ){1,3}back',
  '(?:i|we|still) (?:still )?(?:havent|have not)(?! been| seen| felt| had| slept| laughed)',
  'never (?:did|replied|answered|paid|sent|got back|got round|got around)|still not (?:\\w+ed|sent|paid|done)',
  '(?:promised|told|said)(?: \\w+){0,2} (?:id|i would|ill)|promised(?: \\w+)? to|i (?:still )?owe',
  'forgot(?:ten)? (?:all )?about|about time (?:i|we)|ask(?:ed|ing) if (?:i|we) (?:can|could|would)',
  '(?:asked|wants|needs|reminded|expects) (?:me|us) to|waiting (?:for|on) (?:me|my)',
  'due(?! to)|overdue|deadline|(?:my|the|to) (?:\\S+ ){0,2}(?:list|calendar)',
  "(?:im|we're|were|are|am|nearly|almost|all|run|ran|running) out of(?! (?:the )?(?:office|town|time|breath|ideas))",
  'low on|running (?:low|out)|(?:nearly|almost) (?:out|empty|gone)|no \\w+ left|could do with',
  '(?:(?:i|we) have|weve got|ive got|theres) no (?!idea|point|way|time|rush)\\w+(?= $)|wants? \\w+ing(?<!thing)',
  '(?:theres|ive got|weve got|i have)(?! no| nothing)(?: \\w+){1,4} to (?:pay|do|collect|send|post|fill|write|finish|return|sort|pick|book|sign|wrap)',
  'about to (?:expire|run out|renew)|last (?:day|chance) (?:to|for)',
]);

const INTENTION_PATTERN = createCuePattern([
  "(?:ill|we'll|i will|we will)(?! never| always)|lets|(?:im|i am|we're|we are) (?:going to|gonna)",
]);

const CANCELLATION_PATTERN = createCuePattern([
  'no need to|already (?:did|done|paid|sent|\\w+ed)|(?:is|was|been|got) (?:cancell?ed|called off)',
]);

const EXPIRY_PATTERN = createCuePattern([
  'expires|runs out|(?:parking|offer|sale|trial|auction) ends',
]);

const OPINION_WORDS = createWordSet(`
  good great best better nice lovely amazing brilliant beautiful awesome perfect delicious excellent
  bad worst worse awful terrible horrible overrated underrated cheaper cheapest funny weird cool
  interesting happy sad proud tired exhausted anxious calm stressed rough hard feeling feel feels
  felt love loved loves loving hate hates mood fun cute gorgeous productive headache migraine
  dreading excited nervous favourite favorite mad rain rains raining snowing sunny`);

const TIME_LABEL_NOUNS = createWordSet(`
  bus train tram tube ferry boat entry order post collection dose tablet pill feed bottle meal
  coffee drink cigarette nappy diaper nap`);

function joinWords(tokens: Token[]): string {
  return ` ${tokens.map((token) => token.word).join(' ')} `;
}

/** True for "the car needs a wash", "I still haven't replied" and "we're out of milk". */
export function statesObligation(tokens: Token[]): boolean {
  return OBLIGATION_PATTERN.test(joinWords(tokens));
}

export function statesIntention(tokens: Token[]): boolean {
  return INTENTION_PATTERN.test(joinWords(tokens));
}

export function statesCancellation(tokens: Token[]): boolean {
  return CANCELLATION_PATTERN.test(joinWords(tokens));
}

/** True for "the parking runs out at 4". */
export function statesExpiry(tokens: Token[]): boolean {
  return EXPIRY_PATTERN.test(joinWords(tokens));
}

/** True for "last dose 8am", "first train is 5:40" and "visiting hours 2 to 4". */
export function labelsTime(tokens: Token[]): boolean {
  const [first, second] = tokens.filter(isContentToken);
  if (!first || !second) return false;
  if (second.lemma === 'hour') return first.kind === 'word';
  return ['first', 'last'].includes(first.word) && TIME_LABEL_NOUNS.has(second.lemma);
}

export function statesOpinion(tokens: Token[]): boolean {
  return tokens.some((token) => !token.mention && OPINION_WORDS.has(token.word));
}

/** True for "the tap is dripping, call the plumber" and "it closes Friday get it in". */
export function hasLaterInstruction(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    if (index === 0 || !TASK_VERBS.has(token.word)) return false;
    const previous = getToken(tokens, index - 1);
    const opensClause =
      previous.kind === 'punctuation' ||
      ['so', 'please', 'pls', 'better'].includes(previous.word) ||
      (previous.mention !== null && previous.mention.role !== 'past');
    const next = getToken(tokens, index + 1);
    // "Still waiting on the refund chase it".
    const endsWithPronoun =
      next.word === 'it' &&
      index + 2 === tokens.length &&
      previous.canBeNoun &&
      previous.inflection === 'base';
    const isComplete = next.kind === 'word' || token.wordClass === 'verb';
    return (opensClause || endsWithPronoun) && isComplete && isImperative(tokens, index);
  });
}
