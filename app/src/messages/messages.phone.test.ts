// Hermes has no Intl.PluralRules, so the phone's catalogue is tried without Node's.
delete Intl.PluralRules;

const { i18n, t } = require('.');
const { describeFailure } = require('./describeFailure');
const { formatBytes, formatDate, formatNumber } = require('./format');

test('English has its plurals, and Arabic its six forms', () => {
  expect([1, 1200].map((count) => t('library.surahs', { count }))).toEqual([
    '1 surah',
    '1,200 surahs',
  ]);
  const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  const library = Object.fromEntries(forms.map((form) => [`surahs_${form}`, form]));
  i18n.addResourceBundle('ar', 'translation', { library });
  expect([0, 1, 2, 3, 11, 100].map((count) => t('library.surahs', { count, lng: 'ar' }))).toEqual(
    forms,
  );
});

test('numbers, sizes and dates are written for the language', () => {
  expect([formatNumber(6236), formatBytes(1.7e9), formatDate(new Date(2027, 0, 9))]).toEqual([
    '6,236',
    '1.7\u00a0GB',
    '9 Jan 2027',
  ]);
});

test.each(['{{ayah}}', '$t(common.back)', '<b>$& $1</b>', '{{plan}}'])(
  'the name %s stays text',
  (plan) => {
    expect(t('study.addedToPlan', { ayah: '1:1', plan })).toBe(`Added 1:1 to ${plan}`);
    expect(t('study.alreadyInPlan', { ayah: '1:1', plan })).toBe(`${plan} already has 1:1`);
  },
);

test('a failure is worded by its code, else by the server, else in general', () => {
  const facts = { context: 'comments', count: 1 };
  expect(describeFailure({ code: 'too_many_requests', facts, wording: 'No' })).toBe(
    'Too many comments. Try again in 1 minute.',
  );
  expect(describeFailure({ code: 'brand_new', wording: 'Ask again' })).toBe('Ask again');
  expect(describeFailure(new Error('EIO'))).toBe('That did not work. Try again. (EIO)');
});
