import { getToken, getWord, type Token } from '../tokens';
import { HESITATIONS } from './functionWords';
import { createPhraseSet, matchPhrase } from './phrases';
import { TASK_VERBS } from './vocabulary';
import { createWordSet } from './wordSet';

/** Phrases with which a speaker moves to another thought. */
export const TOPIC_MARKERS = createPhraseSet(`
  also, oh and, oh yeah, oh yes, oh wait, oh right, and oh, ooh and, and plus, oh plus, anyway,
  anyways, separately, unrelated, unrelated but, totally unrelated, completely unrelated,
  another thing, one more thing, one other thing, one last thing, other thing, the other thing,
  next thing, second thing, third thing, last thing, separate thing, different thing, next up,
  different thought, totally different thought, separate thought, another thought, new thought,
  different topic, new topic, on another note, on a different note, on a separate note, side note,
  secondly, thirdly, lastly, and finally, what else, what was the other thing, that reminds me,
  which reminds me, while i remember, while i think of it, while im at it, before i forget,
  what do i need to do, what else do i need to do, what was it, what was i going to say,
  the other thing is, the other thing was, as well as that, on top of that, what was i doing`);

/** These end one thought as often as they open the next. */
export const ASIDE_MARKERS = createPhraseSet('by the way, btw');

const FILLER_PHRASES = createPhraseSet(`
  and, then, but, so, plus, &, +, /, oh, ooh, ok, okay, alright, yeah, yep, yes, hey, hi, ugh, argh,
  oops, omg, wow, lol, damn, dammit, crap, shit, oh no, oh god, oh my god, oh shoot, oh man, oh dear,
  please, pls, plz, actually, basically, honestly, seriously, just, maybe, probably, definitely,
  really, you know, i mean, i guess, let me think, let me see, lets see, hang on, hold on, after that,
  first of all, firstly, first off, two things, three things, four things, a few things, few things,
  a couple of things, couple of things, couple things, quick one, quick thing, brain dump,
  brain is full, ok google, hey google, hey siri, alexa, thats it, thats all, i think thats it,
  thats everything, thanks, at some point, asap, things i need to do, things i need to do are,
  you know what, i suppose, just remembered, i just remembered, ive just remembered, in a bit,
  later on, do me a favor, do me a favour, obviously, hopefully, perhaps, quickly`);

/** Filler only before another clause: "right, call mum" but not "right shoe". */
const AMBIGUOUS_FILLERS = createWordSet(
  'right well like now first second third next wait god shoot sorry finally later',
);

/** Lets most tokens skip the phrase lookups. */
const FILLER_FIRST_WORDS = new Set([
  ...TOPIC_MARKERS.keys(),
  ...ASIDE_MARKERS.keys(),
  ...FILLER_PHRASES.keys(),
  ...AMBIGUOUS_FILLERS,
]);

const LIST_NUMBER_PATTERN = /^\d{1,2}$/;

function isListNumber(tokens: Token[], index: number): boolean {
  return (
    ['.', ')'].includes(getWord(tokens, index + 1)) &&
    ['', '\n', ',', ';', ':'].includes(getWord(tokens, index - 1)) &&
    LIST_NUMBER_PATTERN.test(getWord(tokens, index))
  );
}

/** The token count of the filler, marker, bullet or punctuation at `index`, or 0. */
export function matchFiller(tokens: Token[], index: number): number {
  const token = tokens[index];
  if (!token || token.mention) return 0;
  if (token.kind === 'punctuation' || HESITATIONS.has(token.word)) return 1;
  if (token.kind === 'number') return isListNumber(tokens, index) ? 2 : 0;
  // The second "to" of "I need to call Jo and to pay the rent".
  if (token.word === 'to' && getWord(tokens, index - 1) === 'and') {
    return TASK_VERBS.has(getWord(tokens, index + 1)) ? 1 : 0;
  }
  if (!FILLER_FIRST_WORDS.has(token.word)) return 0;
  const phraseLength = Math.max(
    matchPhrase(TOPIC_MARKERS, tokens, index),
    matchPhrase(ASIDE_MARKERS, tokens, index),
    matchPhrase(FILLER_PHRASES, tokens, index),
  );
  if (phraseLength > 0 || !AMBIGUOUS_FILLERS.has(token.word)) return phraseLength;

  const next = getToken(tokens, index + 1);
  const opensClause =
    next.word === ',' ||
    TASK_VERBS.has(next.word) ||
    HESITATIONS.has(next.word) ||
    ['i', 'ive', 'im', 'we', 'gotta', 'also'].includes(next.word) ||
    matchPhrase(FILLER_PHRASES, tokens, index + 1) > 0;
  return opensClause ? 1 : 0;
}
