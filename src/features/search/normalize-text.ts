// The same rules as the server's search/normalization.py. Both are tested against
// server/tests/search/normalization_vectors.json.

const MAXIMUM_WORD_LENGTH = 64;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

// Latin accents, variation selectors, soft hyphen, zero-width and direction marks, byte order mark.
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const POSSESSIVE_SUFFIX = /(?<=[a-z])['’]s(?![a-z])/g;
const DIGIT_GROUP_SEPARATOR = /(?<=[0-9०-९]),(?=[0-9०-९]{2})/g;
// The Indic blocks, without the dandas and the abbreviation sign, and any other letter or digit.
const WORD = /[\u0900-\u0963\u0971-\u0dff\p{L}\p{N}]+/gu;

const NUKTA_OR_CANDRA_E = /\u093c|\u0945/g;
const CANDRA_O_SIGN = /\u0949/g;
// The chandrabindu, and half nasals where an anusvara is an accepted spelling: not in अन्य.
const ANUSVARA_VARIANT = /\u0901|[ङञणन]्(?=[क-घच-झट-ढत-धशषस])|म्(?=[प-भ])/g;
// गयी and गई, रुपये and रुपए. A य that starts the word or ends a conjunct is not optional.
const OPTIONAL_GLIDE = /(?<=[^\u094d ])(?:यी|ये)/g;

/** Returns the words of `text` in lower case, with the spelling variants of Hindi folded. */
export function normalizeText(text: string): string[] {
  return foldSpelling(splitWords(text).join(' ')).split(' ').filter(Boolean);
}

function splitWords(text: string): string[] {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(POSSESSIVE_SUFFIX, '')
    .replace(DIGIT_GROUP_SEPARATOR, '')
    .match(WORD);
  return words?.map((word) => word.slice(0, MAXIMUM_WORD_LENGTH)) ?? [];
}

function foldSpelling(text: string): string {
  return text
    .replace(NUKTA_OR_CANDRA_E, '')
    .replace(CANDRA_O_SIGN, 'ा')
    .replace(/ऑ/g, 'आ')
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(ANUSVARA_VARIANT, 'ं')
    .replace(OPTIONAL_GLIDE, (glide) => (glide === 'यी' ? 'ई' : 'ए'));
}
