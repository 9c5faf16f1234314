const CARDINALS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const ORDINALS = `zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const CARDINAL_VALUES = new Map([
  ...CARDINALS.map((word, value) => [word, value] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);
const ORDINAL_VALUES = new Map([
  ...ORDINALS.map((word, value) => [word, value] as const),
  ['twentieth', 20],
  ['thirtieth', 30],
]);

export interface SpokenNumber {
  /** Digits, followed by "th" for any ordinal. */
  text: string;
  wordCount: number;
}

function readBelowHundred(words: string[], index: number): SpokenNumber | null {
  const word = words[index] ?? '';
  const value = CARDINAL_VALUES.get(word);
  if (value === undefined) {
    const ordinal = ORDINAL_VALUES.get(word);
    return ordinal ? { text: `${ordinal}th`, wordCount: 1 } : null;
  }
  const nextWord = words[index + 1] ?? '';
  const units = CARDINAL_VALUES.get(nextWord) ?? ORDINAL_VALUES.get(nextWord);
  if (value < 20 || !units || units > 9) return { text: String(value), wordCount: 1 };
  return { text: `${value + units}${ORDINAL_VALUES.has(nextWord) ? 'th' : ''}`, wordCount: 2 };
}

/** Reads "nineteen hundred" and "five hundred and thirty", as transcripts spell 19:00 and 5:30. */
function readHundreds(words: string[], index: number): SpokenNumber | null {
  const hundreds = readBelowHundred(words, index);
  if (!hundreds || words[index + hundreds.wordCount] !== 'hundred') return hundreds;
  const wordCount = hundreds.wordCount + 1;
  const rest =
    words[index + wordCount] === 'and' ? readBelowHundred(words, index + wordCount + 1) : null;
  return {
    text: String(parseInt(hundreds.text) * 100 + parseInt(rest?.text ?? '0')),
    wordCount: rest ? wordCount + 1 + rest.wordCount : wordCount,
  };
}

/** Reads "twenty five", "thirty first", "oh five" or "two thousand and thirty" at `index`. */
export function readSpokenNumber(words: string[], index: number): SpokenNumber | null {
  const word = words[index] ?? '';
  const isSpokenZero = word === 'oh' || word === 'o';
  if (!isSpokenZero && !CARDINAL_VALUES.has(word) && !ORDINAL_VALUES.has(word)) return null;
  if (word === 'two' && words[index + 1] === 'thousand') {
    const prefixLength = words[index + 2] === 'and' ? 3 : 2;
    const rest = readBelowHundred(words, index + prefixLength);
    if (!rest) return { text: '2000', wordCount: 2 };
    return { text: String(2000 + parseInt(rest.text)), wordCount: prefixLength + rest.wordCount };
  }
  if (word === 'twenty' && ['twenty', 'thirty'].includes(words[index + 1] ?? '')) {
    const rest = readBelowHundred(words, index + 1);
    if (rest) return { text: `20${rest.text}`, wordCount: 1 + rest.wordCount };
  }
  if (isSpokenZero && CARDINAL_VALUES.has(words[index - 1] ?? '')) {
    const minute = CARDINAL_VALUES.get(words[index + 1] ?? '');
    if (minute && minute < 10) return { text: `0${minute}`, wordCount: 2 };
  }
  const canBeTime = words[index - 1] === 'at' || words[index - 1] === 'for';
  return canBeTime ? readHundreds(words, index) : readBelowHundred(words, index);
}
