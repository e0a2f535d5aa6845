import { createDocument, createTextIndex, searchTextIndex, stripMarkup } from './text-index';

function searchTexts(texts, query) {
  const documents = texts.map((text) => createDocument(text, [stripMarkup(text)]));
  return searchTextIndex(createTextIndex(documents), query);
}

it.each([
  ['हिंदी', 'हिन्दी'],
  ['नरेन्द्र', 'नरेंद्र'],
  ['जिला', '\u095bिला'],
  ['2027', '२०२७'],
  ['किसान', 'किसानों।'],
  ['CRICK', 'Cricket'],
  ['farmer', 'farmers'],
])('finds %s in %s', (query, text) => {
  expect(searchTexts([text, 'मौसम weather'], query)).toEqual([text]);
});

it('requires every word, in any order', () => {
  expect(searchTexts(['Solar park', 'Solar eclipse'], 'park solar')).toEqual(['Solar park']);
});

it('matches only at the start of a word', () => {
  expect(searchTexts(['Rain today', 'Train today'], 'rain')).toEqual(['Rain today']);
});

it('keeps the order of the documents', () => {
  const texts = ['A long report on the rain', 'Rain', 'More rain'];

  expect(searchTexts(texts, 'rain')).toEqual(texts);
});

it.each(['!rain', '^rain', 'rain$', '="rain"', "'rain", '| rain'])(
  'treats the Fuse operator in %s as text',
  (query) => {
    expect(searchTexts(['More rain today', 'Snow'], query)).toEqual(['More rain today']);
  },
);

it('finds nothing for a query without words', () => {
  expect(searchTexts(['Rain'], '%%')).toEqual([]);
});

it.each(['strong', 'href', 'example', 'amp', 'chart'])('does not find the markup %s', (query) => {
  const bodyHtml =
    '<p><a href="https://example.org"><strong>R&amp;D</strong></a></p><img alt="a > chart">';

  expect(searchTexts([bodyHtml], query)).toEqual([]);
});

it('finds a word with an inline tag inside it', () => {
  expect(searchTexts(['<p>CO<sub>2</sub></p>'], 'co2')).toHaveLength(1);
});

it('finds the first word of a block', () => {
  expect(searchTexts(['<h2>Rain</h2><p>Snow</p>'], 'snow')).toHaveLength(1);
});
