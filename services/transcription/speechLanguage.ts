/** Speech services name some languages differently from the system locale. */
const LANGUAGE_ALIASES: Record<string, string> = { cmn: 'zh', iw: 'he', no: 'nb' };

function getLanguageCode(languageTag: string): string {
  const [code = ''] = languageTag.toLowerCase().split('-');
  return LANGUAGE_ALIASES[code] ?? code;
}

/** The candidate with the language of `languageTag`, preferring the one that shares its region. */
export function findSpeechLanguage(languageTag: string, candidateTags: string[]): string | null {
  const region = languageTag.split('-').find((subtag) => /^[A-Z]{2}$/.test(subtag));
  const matchingTags = candidateTags.filter(
    (tag) => getLanguageCode(tag) === getLanguageCode(languageTag),
  );
  return matchingTags.find((tag) => tag.split('-').at(-1) === region) ?? matchingTags[0] ?? null;
}
