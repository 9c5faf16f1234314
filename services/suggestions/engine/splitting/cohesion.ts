// Signs that a clause continues the thought before it.
import {
  COPULAS,
  DETERMINERS,
  PARTICLES,
  PREPOSITIONS,
  SUBORDINATORS,
} from '../language/functionWords';
import { isEventNoun } from '../language/grammar';
import { CONTACT_VERBS, FACT_NOUNS, LIST_VERBS, TASK_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, isContentToken } from '../tokens';
import { type Clause, isInstruction } from './clauses';
import { isUsualObject } from './collocations';
import type { SeparatorKind } from './separators';

const BACK_REFERENCES = createWordSet(`
  it its itll them em they theyre theyve theyll their he hes he'll him his she shes she'll her`);
const STANDALONE_REFERENCES = createWordSet(
  'that this those these one ones some more another there thats',
);

const INTRANSITIVE_VERBS = createWordSet('hoover vacuum shower exercise meditate study revise');

const REPORTING_WORDS = createWordSet('said says say tell told think thinks reckons sure know');
const SPEECH_VERBS = createWordSet(
  'ask tell say see let explain mention thank apologise apologize',
);
const CALL_PURPOSE_VERBS = createWordSet(
  'check find confirm cancel reschedule rebook book make arrange get chase complain request move change',
);
const CALL_PURPOSE_NOUNS = createWordSet(
  'appointment appt quote refund booking slot results time out',
);
const RESULT_NOUNS = createWordSet('quote receipt refund estimate price');
const MOTION_VERBS = createWordSet('go pop nip run drive head stop swing come sit log login walk');
const REMOTE_CONTACT_VERBS = createWordSet('call ring phone email text message reply');
const DELEGATING_VERBS = createWordSet('remind tell ask');

const PROBLEM_WORDS = createWordSet(`
  broken broke leaking leaks dripping flat dead dying empty low expired expires expiring due overdue
  blocked clogged cracked noise hurts stuck loose flickering playing filthy dirty full late gone
  renews closes ends coming wont isnt not out`);

/** True when an early pronoun points to the clause before: "and post it", "she's limping". */
export function refersBack({ content, kind }: Clause): boolean {
  const start = kind === 'request' || kind === 'imperative' ? 1 : 0;
  const endsInPronoun = ['it', 'them'].includes(getWord(content, content.length - 1));
  if (endsInPronoun && PREPOSITIONS.has(getWord(content, content.length - 2))) return true;
  for (let index = start; index < content.length; index += 1) {
    const token = getToken(content, index);
    if (token.mention) continue;
    const isStandalone = !isContentToken(getToken(content, index + 1));
    if (BACK_REFERENCES.has(token.word)) return true;
    if (STANDALONE_REFERENCES.has(token.word) && (isStandalone || token.word === 'thats')) {
      return true;
    }
    if (isContentToken(token) && token.wordClass !== 'adjective') return false;
  }
  return false;
}

/** True for a verb without an object, which shares that of its neighbour: "print and sign it". */
export function lacksObject(clause: Clause): boolean {
  if (INTRANSITIVE_VERBS.has(getWord(clause.content, 0))) return false;
  if (!isInstruction(clause) || !getToken(clause.content, 0).canBeVerb) return false;
  return clause.content.slice(1).every((token) => token.mention || PARTICLES.has(token.word));
}

/** True for "call the bank and ask about the fee" and "go to the shop and get milk". */
export function statesPurpose(left: Clause, right: Clause, separatorKind: SeparatorKind): boolean {
  if (!isInstruction(left) || right.kind !== 'imperative') return false;
  const leftVerb = getWord(left.content, 0);
  const rightVerb = getWord(right.content, 0);
  const afterRightVerb = getWord(right.content, 1);
  if (
    afterRightVerb === 'sure' ||
    (SUBORDINATORS.has(afterRightVerb) && afterRightVerb !== 'that')
  ) {
    return true;
  }
  if (SPEECH_VERBS.has(rightVerb) && (PREPOSITIONS.has(afterRightVerb) || rightVerb === 'say')) {
    return true;
  }
  // "Find a plumber and get a quote".
  const isResult = right.content.length === 3 && RESULT_NOUNS.has(getWord(right.content, 2));
  if (isResult && rightVerb === 'get') return true;
  if (separatorKind === 'sequence' || REMOTE_CONTACT_VERBS.has(rightVerb)) return false;
  if (leftVerb === 'open') return separatorKind === 'and' && getWord(left.content, 1) === 'the';
  if (MOTION_VERBS.has(leftVerb)) {
    // The gym or the dentist is a purpose in itself.
    if (left.content.some(isEventNoun) && !LIST_VERBS.has(rightVerb)) return false;
    const afterLeftVerb = getWord(left.content, 1);
    return (
      afterLeftVerb !== 'for' && (PREPOSITIONS.has(afterLeftVerb) || PARTICLES.has(afterLeftVerb))
    );
  }
  return (
    CONTACT_VERBS.has(leftVerb) &&
    CALL_PURPOSE_VERBS.has(rightVerb) &&
    CALL_PURPOSE_NOUNS.has(getWord(right.content, DETERMINERS.has(afterRightVerb) ? 2 : 1))
  );
}

/** True for "remind Dan to book the van", where a further verb is also Dan's. */
export function delegatesTask({ content }: Clause): boolean {
  const infinitiveIndex = content.slice(0, 5).findIndex(({ word }) => word === 'to');
  return DELEGATING_VERBS.has(getWord(content, 0)) && infinitiveIndex > 1;
}

/** True for "pack charger, water bottle", where the second verb is really part of a noun. */
export function continuesList(left: Clause, right: Clause): boolean {
  const [first, second] = right.content;
  if (!LIST_VERBS.has(getWord(left.content, 0)) || right.kind !== 'imperative') return false;
  if (first && second && isUsualObject(first, second)) return false;
  if (first?.canBeNoun && !TASK_VERBS.has(first.word) && second?.canBeNoun) return true;
  if (!first?.isGoods || !second?.isGoods || ['book', 'ring'].includes(first.word)) return false;
  return !(first.word === 'water' && second.inflection === 's') && !LIST_VERBS.has(first.word);
}

/** True when "if", "said" or the like opens a subordinate clause, which the next words may fill. */
export function expectsClause({ content }: Clause): boolean {
  return content.some(
    ({ word, mention }) =>
      !mention && word !== 'that' && (SUBORDINATORS.has(word) || REPORTING_WORDS.has(word)),
  );
}

/** True for a statement that gives the reason for a neighbouring task: "the tap is leaking". */
export function describesProblem({ content }: Clause): boolean {
  return content.some((token) => PROBLEM_WORDS.has(token.word));
}

/** True for a self-contained value such as "the gate code is 4417". */
export function statesFact({ content, kind, verbIndex }: Clause): boolean {
  if (kind !== 'statement' || !COPULAS.has(getWord(content, verbIndex))) return false;
  const subject = content.slice(0, verbIndex).filter(isContentToken);
  const isNamed = ['called', 'allergic'].includes(getWord(content, verbIndex + 1));
  // A bare "the number is …" belongs to the thought before it.
  const isBareLabel = subject.length === 1 && !['wifi', 'locker'].includes(getWord(subject, 0));
  return (
    (isNamed && subject.length > 0) ||
    (!isBareLabel && subject.some((token) => FACT_NOUNS.has(token.lemma)))
  );
}
