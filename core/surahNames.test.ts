import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasSharedData, sharedPath } from '../tools/testing/sharedData';
import { matchSurahs, meaningOf, surahsNamedIn } from './surahNames';
import { SURAHS } from './surahs';

const first = (typed) => matchSurahs(typed)[0]?.surah;
const misread = (names) =>
  names.flatMap((name, at) => (first(name) === at + 1 ? [] : [`${name}: ${first(name)}`]));

// prettier-ignore
const SPELLINGS = {
  'South Asian': `Fateha Baqra Aal-e-Imran Nisaa Maida Anaam Araaf Anfaal Tauba Younus Hood Yousuf Raad
    Ibraheem Hijr Nahal Bani-Israel Kahaf Mariam Taahaa Ambiya Haj Mominoon Noor Furqaan Shuaraa Namal
    Qasas Ankaboot Room Luqmaan Sajda Ahzaab Sabaa Faatir Yaseen Saaffaat Saad Zumar Momin Haa-Meem-Sajda
    Shoora Zukhruf Dukhaan Jasia Ahqaaf Mohammad Fatah Hujraat Qaaf Zariyat Toor Najam Qamar Rehman Waqia
    Hadeed Mujadala Hashar Mumtahina Saff Jumma Munafiqoon Taghabun Talaaq Tehreem Mulk Qalam Haaqqa
    Maarij Nooh Jin Muzammil Mudassir Qiyama Dahar Mursalaat Nabaa Naziaat Abas Takweer Infitaar
    Mutaffifeen Inshiqaaq Burooj Taariq Aala Ghashia Fajar Balad Shams Lail Zuha Inshirah Teen Alaq Qadar
    Bayyina Zilzaal Aadiyaat Qaria Takasur Asar Humaza Feel Quraish Maoon Kausar Kafiroon Nasar Lahab
    Ikhlaas Falaq Naas`,
  Turkish: `Fâtiha Bakara Âl-i-İmrân Nisâ Mâide En'âm A'râf Enfâl Tevbe Yûnus Hûd Yûsuf Ra'd İbrâhîm Hicr
    Nahl İsrâ Kehf Meryem Tâhâ Enbiyâ Hac Mü'minûn Nûr Furkân Şuarâ Neml Kasas Ankebût Rûm Lokmân Secde
    Ahzâb Sebe' Fâtır Yâsîn Sâffât Sâd Zümer Mü'min Fussilet Şûrâ Zuhruf Duhân Câsiye Ahkâf Muhammed Fetih
    Hucurât Kâf Zâriyât Tûr Necm Kamer Rahmân Vâkıa Hadîd Mücâdele Haşr Mümtehine Saff Cuma Münâfikûn
    Teğâbün Talâk Tahrîm Mülk Kalem Hâkka Meâric Nûh Cin Müzzemmil Müddessir Kıyâme İnsân Mürselât Nebe
    Nâziât Abese Tekvîr İnfitâr Mutaffifîn İnşikâk Bürûc Târık A'lâ Gâşiye Fecr Beled Şems Leyl Duhâ
    İnşirâh Tîn Alak Kadir Beyyine Zilzâl Âdiyât Kâria Tekâsür Asr Hümeze Fîl Kureyş Mâûn Kevser Kâfirûn
    Nasr Tebbet İhlâs Felak Nâs`,
};

test.each([
  ['Arabic name', SURAHS.map(({ nameArabic }) => nameArabic)],
  ['Arabic name after سورة', SURAHS.map(({ nameArabic }) => `سُورَةُ ${nameArabic}`)],
  ['listed name', SURAHS.map(({ nameTranslit }) => nameTranslit)],
  ['name run together', SURAHS.map(({ nameTranslit }) => nameTranslit.replace(/\W/g, ''))],
  ['English meaning', SURAHS.map(({ number }) => meaningOf(number))],
  ...Object.entries(SPELLINGS).map(([habit, names]) => [`${habit} name`, names.split(/\s+/)]),
])('each of the 114 surahs is found by its %s', (_, names) => {
  expect(names).toHaveLength(114);
  expect(misread(names)).toEqual([]);
});

test.runIf(hasSharedData)("each is found by Tanzil's spelling and meaning", () => {
  const xml = readFileSync(sharedPath('data/reference/quran-data.xml'), 'utf8');
  const names = (key) => [...xml.matchAll(RegExp(` ${key}="([^",]*)`, 'g'))].map(([, it]) => it);
  expect(misread(names('tname'))).toEqual([]);
  // Tanzil calls two surahs The Dawn.
  expect(misread(names('ename'))).toEqual(['The Dawn: 89']);
});

test.each([
  ['Suratul Kahf', 18],
  ['sourate Ach-Chams', 91],
  ['Asy-Syura', 42],
  ['Adz-Dzariyat', 51],
  ['Al-Kautsar', 108],
  ['Youssouf', 12],
  ['Surah-e-Yaseen', 36],
  ['Yasin Suresi', 36],
  ['Al-Fātiḥah', 1],
  ['سورۃ یٰسین', 36],
  ['الرحمان', 55],
  ['النسا', 4],
  ['بقره', 2],
  ['cows', 2],
  ['baqrsh', undefined],
  ['bawarah', 2],
  ['zzz', undefined],
  ['surah', undefined],
  ['--', undefined],
])('%s is surah %s', (typed, surah) => expect(first(typed)).toBe(surah));

test('a whole name comes before the names that begin with it', () => {
  expect(matchSurahs('nas').slice(0, 2)).toMatchObject([
    { surah: 114, fit: 'whole' },
    { surah: 110, fit: 'beginning' },
  ]);
});

test.each([
  ['067 - Al-Mulk', 67],
  ['Surah Mulk', 67],
  ['سورة الملك', 67],
  ['067_AlMulk_128kbps', 67],
  ['Muhammad Ayyub - Surah Al-Fil', 105],
  ['عبد الرحمن السديس سورة يس', 36],
  ['The Night Journey', 17],
  ['03 Aal-e-Imran', 3],
  ['track07', undefined],
  ['a', undefined],
  ['New Recording 12', undefined],
  ['audio', undefined],
])('the title %s names surah %s', (title, surah) => expect(surahsNamedIn(title)[0]).toBe(surah));

test('whatever is typed gives each surah at most once', () =>
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (typed) => {
      const surahs = matchSurahs(typed).map(({ surah }) => surah);
      expect(surahs).toEqual([...new Set(surahs)].filter((surah) => SURAHS[surah - 1]));
    }),
  ));
