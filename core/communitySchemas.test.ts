import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newCommentSchema, newPostSchema, registrationSchema } from './communitySchemas';
import { SURAHS } from './surahs';

const id = '0f8fad5b-d9cb-469f-a165-70867728950e';
const passage = { id, surah: 2, ayahFrom: 1, ayahTo: 20, reciterId: 'alafasy' };
const account = { username: 'member1', password: 'test-password', displayName: 'Member' };
const faultOf = (schema, input) => {
  const issue = schema.safeParse(input).error?.issues[0];
  return issue && `${issue.path}: ${issue.message}`;
};

test.each([
  [passage, undefined],
  [{ id, caption: 'Words alone' }, undefined],
  [{ id, caption: ' \u200b\n' }, 'caption: Write a caption or choose ayahs to share'],
  [{ ...passage, ayahTo: 21 }, 'ayahTo: A post holds at most 20 ayahs'],
  [{ ...passage, ayahFrom: 21 }, 'ayahTo: The range ends before it starts'],
  [{ ...passage, ayahFrom: 1.5 }, 'ayahFrom: The first ayah must be a whole number'],
  [{ ...passage, ayahTo: null }, 'ayahTo: Give the last ayah'],
  [{ ...passage, surah: 115 }, 'surah: No such surah'],
  [{ ...passage, reciterId: '' }, 'reciterId: Choose a reciter for these ayahs'],
  [{ ...passage, caption: 'a\0b' }, 'caption: The caption has a character that is not text'],
  [{ ...passage, caption: 'a\ud83c' }, 'caption: The caption has a character that is not text'],
])('post %j', (post, fault) => expect(faultOf(newPostSchema, post)).toBe(fault));

test.each([
  [{ username: 'قارئ_١' }, undefined],
  [
    { username: 'two words' },
    'username: The username takes letters, digits and . _ - @, with no spaces',
  ],
  [{ password: 'short' }, 'password: The password needs at least 8 characters'],
  [{ displayName: '🌙' }, 'displayName: The display name needs at least 2 characters'],
  [{ displayName: '🌙'.repeat(40) }, undefined],
  [
    { displayName: '\u3164\u3164\u2800' },
    'displayName: The display name needs at least 2 characters',
  ],
  [{ displayName: '\u200b\u200b' }, 'displayName: The display name needs at least 2 characters'],
])('registration %j', (fields, fault) => {
  expect(faultOf(registrationSchema, { ...account, ...fields })).toBe(fault);
});

test('a range is accepted exactly when it is 1 to 20 ayahs of one surah', () => {
  const number = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(number(0, 115), number(0, 60), number(-1, 22), (surah, ayahFrom, count) => {
      const ayahTo = ayahFrom + count - 1;
      const fits = ayahFrom >= 1 && ayahTo <= (SURAHS[surah - 1]?.ayahCount ?? 0);
      const { success } = newPostSchema.safeParse({ ...passage, surah, ayahFrom, ayahTo });
      expect(success).toBe(fits && count >= 1 && count <= 20);
    }),
  );
});

test('what a form has tidied passes the server unchanged, and no input throws', () => {
  const typed = fc.string({
    unit: fc.oneof(
      fc.constantFrom(' ', '\r', '\n', '\u200b'),
      fc.string({ unit: 'binary', maxLength: 2 }),
    ),
  });
  fc.assert(
    fc.property(typed, fc.anything(), (text, anything) => {
      for (const [schema, input] of [
        [newCommentSchema, { body: text }],
        [newPostSchema, { id, caption: text }],
        [registrationSchema, { ...account, displayName: text, password: text }],
      ]) {
        const { success, data } = schema.safeParse(input);
        if (success) expect(schema.parse(data)).toEqual(data);
        expect(schema.safeParse(anything).success).toBe(false);
      }
    }),
  );
});
