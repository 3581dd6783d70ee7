import { expect, test } from 'vitest';
import { newCommentSchema, registrationSchema } from '@core/communitySchemas';
import { draftSchema, toDraft } from './draft';
import { worded } from './worded';

const post = (fields) => ({
  ...toDraft({}),
  id: '0f8fad5b-d9cb-469f-a165-70867728950e',
  ...fields,
});
const member = { username: 'member', password: 'a long password', displayName: 'Member' };

test.each([
  [registrationSchema, { ...member, username: 'ab' }, 'username', 'Use at least 3 characters'],
  [registrationSchema, { ...member, displayName: ' ' }, 'displayName', 'Use at least 2 characters'],
  [
    draftSchema,
    post({ surah: '2', ayahFrom: '1', ayahTo: '30' }),
    'ayahTo',
    'A post holds at most 20 ayahs',
  ],
  [
    draftSchema,
    post({ surah: '2', ayahFrom: '1' }),
    'reciterId',
    'Choose a reciter for these ayahs',
  ],
])('refusal %# is worded at its field', (schema, typed, field, message) => {
  expect(worded(schema).safeParse(typed).error.issues).toMatchObject([{ path: [field], message }]);
});

test('what passes comes out as the schema tidies it', () => {
  expect(worded(newCommentSchema).parse({ body: ' Ameen ' })).toEqual({ body: 'Ameen' });
});
