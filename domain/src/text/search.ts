import {toAsciiDigits} from './digits';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[^\p{L}\p{M}\p{N}\s]/gu;

/** Text without the differences of case, accents and digit scripts. */
export const foldText = (text: string) =>
  toAsciiDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .replace(/\s+/g, ' ')
    .trim();

const searchable = (text: string) => foldText(text).replace(PUNCTUATION, '');

/**
 * A test that passes when each word of the query is in one of the texts.
 * Punctuation is ignored, and so are the spaces within a phone or ID number.
 */
export function searchMatcher(query: string) {
  const words = searchable(query).split(' ').filter(Boolean);
  return (...texts: (string | undefined)[]) => {
    if (words.length === 0) {
      return true;
    }
    const haystack = texts
      .map(text => searchable(text ?? '').replace(/(\d) +(?=\d)/g, '$1'))
      .join(' ');
    return words.every(word => haystack.includes(word));
  };
}
