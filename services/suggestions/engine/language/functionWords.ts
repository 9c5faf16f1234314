// Closed word classes. Contractions have no apostrophe, as in `Token.word`.
import { createWordSet } from './wordSet';

export const DETERMINERS = createWordSet(`
  the a an my our your his her their some any this that these those another each every all both
  more no`);

export const SUBJECT_PRONOUNS = createWordSet('i we you he she they');

export const OBJECT_PRONOUNS = createWordSet(`
  me us him her them it em you myself everyone everybody someone somebody something everything
  anyone anything nothing nobody`);

export const PREPOSITIONS = createWordSet(`
  about above across after against along among around as at before behind below beside between by
  during for from in inside into like near of off on onto outside over past per re since than
  through thru till til to toward towards under until up upon via vs with within without w`);

export const PARTICLES = createWordSet('up out off in on back down away over round through');

const CONJUNCTIONS = createWordSet('and or but so then plus nor n & +');

export const QUESTION_WORDS = createWordSet('what when where which who whom whose why how');

export const SUBORDINATORS = createWordSet(`
  if whether because cos coz cause cuz bc that while unless although though once before after until
  since so what when where which who why how whenever`);

export const COPULAS = createWordSet('is are was were isnt arent wasnt werent aint');

export const AUXILIARIES = createWordSet(`
  has had hasnt hadnt havent does did doesnt didnt dont will wont would wouldnt can cant cannot
  could couldnt should shouldnt might must shall`);

/** A subject and its verb in one word. */
export const SUBJECT_CONTRACTIONS = createWordSet(`
  im ive id ill weve we'll we'd we're youre youve youll hes shes he'll she'll theyre theyve theyll
  its itll thats theres heres whats whos wheres`);

export const HESITATIONS = createWordSet(
  'um umm ummm uh uhh uhm er erm err ah ahh eh hm hmm hmmm mm mmm',
);

export const DEGREE_ADVERBS = createWordSet(`
  not never always also just really very too quite still already only even ever actually probably
  maybe definitely totally finally usually often sometimes apparently basically literally`);

export const FUNCTION_WORDS: ReadonlySet<string> = new Set([
  ...DETERMINERS,
  ...SUBJECT_PRONOUNS,
  ...OBJECT_PRONOUNS,
  ...PREPOSITIONS,
  ...PARTICLES,
  ...CONJUNCTIONS,
  ...QUESTION_WORDS,
  ...SUBORDINATORS,
  ...COPULAS,
  ...AUXILIARIES,
  ...SUBJECT_CONTRACTIONS,
  ...HESITATIONS,
  ...DEGREE_ADVERBS,
  ...createWordSet(`
    am be been being there here please pls plz ok okay oh yeah yes gotta gonna wanna lets asap btw
    fyi again else instead now later soon sometime anyway thanks ugh todo`),
]);

export const IRREGULAR_PAST_FORMS = createWordSet(`
  ate became began bent bit blew born bought broke broken brought built burnt came caught chose
  done drank drew dreamt driven drove dug eaten fed fell felt flew forgot forgotten fought found
  froze gave given gone got grew heard held hid hidden hung hurt kept knew known learnt led left lent
  lost made meant met paid ran rang rode said sang sat saw seen sent shook slept sold spent spoke
  spoken stole stolen stood stuck swam taken taught thought threw told took understood went woke
  won wore written wrote`);

/** Frequent words of other Latin-script languages that are not English words. */
export const FOREIGN_WORDS = createWordSet(`
  el los las del una que por para con es y mi al de la le les des du et est une pour avec chez je il
  au der das und ist nicht ich mit für zum zur ein eine den dem muss di che non della alle het een
  niet naar voor ik och att jag på og til não uma os às em na nie się jest ve bir için yang dan`);
