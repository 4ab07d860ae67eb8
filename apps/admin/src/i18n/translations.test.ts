import { expect, test } from 'vitest';
import english from './en.json';
import russian from './ru.json';

function reduceToPlaceholders(messages) {
  return JSON.parse(JSON.stringify(messages), (_key, value) =>
    typeof value === 'string' ? (value.match(/{{\w+/g) ?? []).sort() : value,
  );
}

test('the admin view has the same keys and placeholders in both languages', () => {
  expect(reduceToPlaceholders(russian)).toEqual(reduceToPlaceholders(english));
});
