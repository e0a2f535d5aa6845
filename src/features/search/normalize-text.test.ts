import vectors from '../../../server/tests/search/normalization_vectors.json';

import { normalizeText } from './normalize-text';

it.each(vectors)('agrees with the server on $name', ({ text, expected }) => {
  expect(normalizeText(text)).toEqual(expected);
});
