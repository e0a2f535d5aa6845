import { en } from './en';
import { hi } from './hi';

function replaceMessagesWithPlaceholders(tree) {
  return JSON.parse(JSON.stringify(tree), (_key, value) =>
    typeof value === 'string' ? (value.match(/%\{\w+\}/g) ?? []).sort().join() : value,
  );
}

it('has the same keys and placeholders in English and Hindi', () => {
  expect(replaceMessagesWithPlaceholders(hi)).toEqual(replaceMessagesWithPlaceholders(en));
});
