import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { hintLength, openingWords } from './openingWords';
import { newSchedule, reminderTimes, reschedule } from './schedule';

vi.stubEnv('TZ', 'Europe/London');

const at = (time) => new Date(time).getTime();
const NOW = at('2027-03-27T12:00');
const after = (ratings) =>
  ratings.reduce((item, rating) => reschedule(item, rating, NOW), newSchedule(NOW));
const times = (count, rating) => Array(count).fill(rating);

test('five Recalls give 1, 3, 8, 22 and 64 days', () => {
  const intervals = [1, 2, 3, 4, 5].map((count) => after(times(count, 'recalled')).intervalDays);
  expect(intervals).toEqual([1, 3, 8, 22, 64]);
});

test('five Forgots and a Recall give 2 days, because halves round up', () => {
  expect(after([...times(5, 'forgot'), 'recalled'])).toMatchObject({
    intervalDays: 2,
    easeTenths: 16,
  });
});

test('a day is a calendar day, across a clock change too', () => {
  expect(after(['forgot']).dueAt).toBe(at('2027-03-28T12:00'));
  expect(after(['forgot']).dueAt - NOW).toBe(23 * 3_600_000);
});

test('any run of ratings keeps the ease in bounds and the date real', () => {
  const inBounds = fc.property(
    fc.array(fc.constantFrom('recalled', 'forgot'), { minLength: 1, maxLength: 40 }),
    (ratings) => {
      const { easeTenths, intervalDays, dueAt } = after(ratings);
      return easeTenths >= 13 && easeTenths <= 30 && intervalDays >= 1 && dueAt > NOW;
    },
  );
  fc.assert(inBounds, { examples: [[times(60, 'recalled')], [times(60, 'forgot')]] });
});

test.each([
  ['2027-03-20T20:00', '2027-03-27T08:00', '2027-03-27T09:00'],
  ['2027-03-27T20:00', '2027-03-27T09:00', '2027-03-28T09:00'],
  ['2027-04-02T20:00', '2027-03-27T12:00', '2027-04-02T09:00'],
])('with a review due %s, at %s the first reminder is %s', (due, now, first) => {
  const reminders = reminderTimes(at(due), at(now));
  expect(reminders[0]).toBe(at(first));
  expect(reminders.map((time) => new Date(time).getHours())).toEqual(times(14, 9));
});

test.each([
  ['ا', '…'],
  ['ا ب ت', 'ا …'],
  ['۞ ا ۚ ب ت ث', '۞ ا ۚ ب …'],
  ['ا ب ت ث ج ح خ د ذ ر', 'ا ب ت …'],
])('the first words of “%s” are “%s”', (text, hint) =>
  expect(openingWords(text, hintLength(text)).replace('\u00a0', ' ')).toBe(hint),
);
