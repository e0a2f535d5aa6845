import { normalizeText } from './normalize-text';
import vectors from '../../../server/tests/search/normalization_vectors.json';

it.each(vectors)('agrees with the server on $name', ({ text, expected }) => {
  expect(normalizeText(text)).toEqual(expected);
});
