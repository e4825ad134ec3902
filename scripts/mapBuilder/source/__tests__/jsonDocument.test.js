import { parseJsonDocument } from '../jsonDocument.js';

test('accepts comments and trailing commas', () => {
  const { value } = parseJsonDocument('{\n  // A comment\n  "levels": [1, 2,],\n}', 'map.json');

  expect(value).toEqual({ levels: [1, 2] });
});

test('locates a field by line and path', () => {
  const { getLocation } = parseJsonDocument('{"floors": [\n{},\n{\n"id": 1}]}', 'map.json');

  expect(getLocation(['floors', 1, 'id'])).toEqual({
    fileName: 'map.json',
    lines: [4],
    field: 'floors[1].id',
  });
});

test.each([
  ['a missing comma', '{"a": 1\n"b": 2}', /^map\.json, line 2: invalid JSON .*comma expected/],
  ['typographic quotes', '{\n“a”: 1}', 'map.json, line 2: invalid JSON at "“a”"'],
  ['a duplicate key', '{"a": 1,\n"a": 2}', 'line 2: duplicate key "a", first used on line 1'],
  ['an empty file', '', 'value expected'],
  ['deep nesting', '['.repeat(100_000), 'nested deeper than 32 levels'],
])('refuses %s', (_description, text, expectedMessage) => {
  expect(() => parseJsonDocument(text, 'map.json')).toThrow(expectedMessage);
});
