import Fuse from 'fuse.js';

import { normalizeText } from './normalize-text';

/** `words` holds each normalised word once, with a space before it. */
export type SearchDocument<Item> = { item: Item; words: string };

export type TextIndex<Item> = Fuse<SearchDocument<Item>>;

const INLINE_TAG = /<\/?(?:a|code|em|strong|sub|sup)\b(?:"[^"]*"|[^">])*>/g;
// The server's sanitiser escapes only &, <, > and the no-break space, none of which is in a word.
const TAG_OR_ENTITY = /<(?:"[^"]*"|[^">])*>|&\w+;/g;

/** Returns the text of an article's `bodyHtml`. An inline tag can be inside a word. */
export function stripMarkup(bodyHtml: string): string {
  return bodyHtml.replace(INLINE_TAG, '').replace(TAG_OR_ENTITY, ' ');
}

export function createDocument<Item>(item: Item, texts: string[]): SearchDocument<Item> {
  const words = new Set(normalizeText(texts.join(' ')));
  return { item, words: ` ${[...words].join(' ')}` };
}

export function createTextIndex<Item>(documents: SearchDocument<Item>[]): TextIndex<Item> {
  return new Fuse(documents, {
    keys: ['words'],
    useExtendedSearch: true,
    // The words are in lower case already.
    isCaseSensitive: true,
    shouldSort: false,
  });
}

/** Returns, in index order, the items in which every word of `query` starts a word. */
export function searchTextIndex<Item>(index: TextIndex<Item>, query: string): Item[] {
  // Not Fuse's fuzzy match: one changed letter makes another Hindi word, and scanning every text
  // for it blocks the interface.
  const includePatterns = normalizeText(query).map((word) => `'" ${word}"`);
  if (includePatterns.length === 0) return [];
  return index.search(includePatterns.join(' ')).map((result) => result.item.item);
}
