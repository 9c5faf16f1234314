import { type DateParts, hasDayParts } from './dates/dateParts';
import { listMentions } from './dates/mentions';
import { selectDueDate } from './dates/mentionSelection';
import { DETERMINERS, PREPOSITIONS, QUESTION_WORDS } from './language/functionWords';
import { findFiniteVerb, isChoreNoun, isEventNoun, isImperative } from './language/grammar';
import { FACT_NOUNS, TASK_VERBS, UNITS } from './language/vocabulary';
import { createWordSet } from './language/wordSet';
import { readOpening } from './opening';
import { getToken, getWord, isContentToken, type Token } from './tokens';

/** Only a `clearTask` may remind without the user's confirmation. */
export type Classification = 'clearTask' | 'likelyTask' | 'memory';

/** The type shows early in a thought, so the rest of a long one is not read. */
const MAX_TOKEN_COUNT = 48;

function createCuePattern(cues: string[]): RegExp {
  return new RegExp(` (?:${cues.join('|')}) `);
}

const OBLIGATION_PATTERN = createCuePattern([
  '(?<!(?:no|dont|doesnt|didnt|you|never|only|people) )needs?',
  '(?<!(?:dont|doesnt|didnt|you) )(?:have|has|ive got|weve got) to',
  'gotta|must(?! have| be)|(?:i|we) (?:really |probably )?should(?! have)|should be \\w+(?:ed|ne)',
  'remind me|reminder|dont forget|(?:forgot|forgetting|remember|supposed|meaning) to',
  '(?:i|we|still) (?:still )?(?:havent|have not)(?! been| seen| felt| had| slept| laughed)|^havent',
  '(?:promised|told|said)(?: \\w+){0,2} (?:id|i would|ill)|promised(?: \\w+)? to|i owe',
  '(?:asked|wants|needs|reminded|expects) (?:me|us) to|waiting (?:for|on) (?:me|my)',
  'due|overdue|deadline|(?:my|the|to) (?:\\w+ ){0,2}(?:list|calendar)',
]);

const SHORTAGE_PATTERN = createCuePattern([
  "(?:im|we're|were|are|am|nearly|almost|all|run|ran|running) out of(?! (?:the )?(?:office|town|time|breath|ideas))",
  'low on|running (?:low|out)|(?:nearly|almost) (?:out|empty|gone|finished)|no \\w+ left',
]);
const SHORTAGE_OPENING_PATTERN = /^ (?:out of|no more|more|new|owe|havent) /;

const INTENTION_PATTERN = createCuePattern([
  "(?:ill|we'll|i will|we will)(?! never| always)|lets|(?:im|i am|we're|we are) (?:going to|gonna)",
]);

const OPINION_WORDS = createWordSet(`
  good great best better nice lovely amazing brilliant beautiful awesome perfect delicious excellent
  bad worst worse awful terrible horrible overrated underrated cheaper cheapest funny weird cool
  interesting happy sad proud tired exhausted anxious calm stressed rough hard feeling feel feels
  felt love loved loves loving hate hates mood fun cute gorgeous productive headache migraine`);
const LOCATION_WORDS = createWordSet('in under behind inside on at near above beside by opposite');
const ANNUAL_FACT_WORDS = createWordSet('birthday bday anniversary born');
const SCHEDULE_VERBS = createWordSet(`
  come arrive land start begin close end expire renew leave open visit meet go fly pick collect run
  happen deliver see have`);
const RESCHEDULING_VERBS = createWordSet(
  'moved rescheduled booked pushed changed postponed scheduled confirmed arranged planned got',
);

function isPastTense({ inflection, word }: Token): boolean {
  return inflection === 'past' || ['was', 'were', 'wasnt', 'had', 'did', 'didnt'].includes(word);
}

/** True for "the tap is dripping, call the plumber" and "it closes Friday get it in". */
function hasLaterInstruction(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    if (index === 0 || !TASK_VERBS.has(token.word)) return false;
    const previous = getToken(tokens, index - 1);
    const next = getToken(tokens, index + 1);
    const opensClause =
      previous.kind === 'punctuation' ||
      ['so', 'please', 'pls'].includes(previous.word) ||
      (previous.mention !== null && previous.mention.role !== 'past');
    return opensClause && next.kind === 'word' && isImperative(tokens, index);
  });
}

/** A statement is a task when it announces something on a coming date. */
function classifyStatement(
  tokens: Token[],
  verb: Token,
  date: DateParts | undefined,
): Classification {
  if (
    !date ||
    tokens.some(
      (token) =>
        ANNUAL_FACT_WORDS.has(token.word) &&
        !date.time &&
        date.weekday === undefined &&
        date.day === undefined,
    )
  ) {
    return 'memory';
  }
  if (isPastTense(verb) && !RESCHEDULING_VERBS.has(verb.word)) return 'memory';
  if (tokens.some((token) => OPINION_WORDS.has(token.word) && !token.mention)) return 'memory';

  const hasEvent = tokens.some((token) => !token.mention && isEventNoun(token));
  const isBareTime = !tokens.some(isContentToken);
  if (date.repeat || !hasDayParts(date)) {
    const isAppointment = !date.repeat && (hasEvent || isBareTime || date.delayMin !== undefined);
    return isAppointment ? 'clearTask' : 'memory';
  }
  const hasScheduleVerb = tokens.some(
    (token) => !token.mention && SCHEDULE_VERBS.has(token.lemma) && token.inflection !== 'past',
  );
  if (hasEvent || date.time || hasScheduleVerb) return 'clearTask';
  const isAboutToday = tokens.some(
    ({ word, mention }) => mention && ['today', 'this', 'tonight'].includes(word),
  );
  return isAboutToday || isPastTense(verb) ? 'memory' : 'likelyTask';
}

/** A fragment has no verb: "bin bags", "dentist Friday", "locker 12 code 0930". */
function classifyFragment(tokens: Token[], date: DateParts | undefined): Classification {
  const words = tokens.filter((token) => !token.mention && token.kind !== 'hashtag');
  if (words.some((token) => OPINION_WORDS.has(token.word)) && !date?.time) return 'memory';
  const headEnd = words.findIndex((token) => PREPOSITIONS.has(token.word));
  const head = (headEnd < 0 ? words : words.slice(0, headEnd)).filter(isContentToken);
  const numbers = words.filter((token) => token.kind === 'number');
  const hasFactNoun = words.some((token) => FACT_NOUNS.has(token.lemma));
  if (date) {
    const isAnnualFact =
      ANNUAL_FACT_WORDS.has(getWord(head, head.length - 1)) && date.month !== undefined;
    const isReading = hasFactNoun && numbers.length > 0 && !date.time && !words.some(isEventNoun);
    return (isAnnualFact && !date.repeat) || isReading ? 'memory' : 'clearTask';
  }

  const lastHeadWord = getToken(head, head.length - 1);
  const isJob = isChoreNoun(lastHeadWord) || isEventNoun(lastHeadWord);
  if (hasFactNoun && (numbers.length > 0 || !(isJob || lastHeadWord.isGoods))) return 'memory';
  const hasValue = words.some(({ kind, word }) => kind === 'link' || word === '=' || word === '"');
  const isMeasurement = numbers.length > 1 && words.some((token) => UNITS.has(token.lemma));
  const endsInNumber =
    getToken(words, words.length - 1).kind === 'number' &&
    !/^x\d|\dx$/.test(getWord(words, words.length - 1));
  if (hasValue || isMeasurement || endsInNumber) return 'memory';
  if (
    words.some((token) => QUESTION_WORDS.has(token.word) || ['that', 'but'].includes(token.word))
  ) {
    return 'memory';
  }
  if (isJob) return 'likelyTask';
  if (LOCATION_WORDS.has(getWord(words, headEnd))) return 'memory';
  const isThing = (token: Token): boolean =>
    token.isGoods || isChoreNoun(token) || isEventNoun(token);
  const opensDescription = DETERMINERS.has(getWord(words, 0)) && words.length > 4;
  return head.some(isThing) && !opensDescription ? 'likelyTask' : 'memory';
}

export function classifyThought(allTokens: Token[]): Classification {
  const opening = readOpening(allTokens, 0);
  if (['"', '“'].includes(getWord(allTokens, 0)) || opening.kind === 'note') return 'memory';
  if (opening.kind !== 'other') return 'clearTask';

  const tokens = allTokens.slice(opening.contentStart, opening.contentStart + MAX_TOKEN_COUNT);
  const text = ` ${tokens.map((token) => token.word).join(' ')} `;
  if (OBLIGATION_PATTERN.test(text) || hasLaterInstruction(tokens)) return 'clearTask';
  if (SHORTAGE_PATTERN.test(text)) return 'clearTask';

  const mentions = listMentions(allTokens.slice(0, opening.contentStart + MAX_TOKEN_COUNT));
  const date = selectDueDate(mentions)?.parts;
  if (INTENTION_PATTERN.test(text)) return date ? 'clearTask' : 'likelyTask';
  const verbIndex = findFiniteVerb(tokens, 0);
  if (
    SHORTAGE_OPENING_PATTERN.test(text) &&
    verbIndex <= 0 &&
    !tokens.some((token) => FACT_NOUNS.has(token.word))
  ) {
    return 'clearTask';
  }
  if (verbIndex >= 0) return classifyStatement(tokens, getToken(tokens, verbIndex), date);
  if (!date && mentions.some((mention) => mention.role === 'past')) return 'memory';
  return classifyFragment(tokens, date);
}
