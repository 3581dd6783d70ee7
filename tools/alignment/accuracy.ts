// Prints the aligner's accuracy beside its targets: `npm run align:accuracy`. Neither the model nor
// any threshold has met the three voices that it judges.
import { Listener } from '../../server/alignment/Listener';
import { hasSharedData } from '../testing/sharedData';
import { placingRows, refusalRows } from './judgeChecking';
import { ayahFileRow, surahRows } from './judgeTiming';

if (!hasSharedData) {
  console.error('This needs the recordings in ../shared/data.');
  process.exit(2);
}

const listener = new Listener();
console.log('| On unheard voices | Measured | Target | Result |\n| --- | --- | --- | --- |');
for (const judge of [ayahFileRow, surahRows, refusalRows, placingRows]) {
  for (const { work, measured, target, met } of await judge(listener)) {
    console.log(`| ${work} | ${measured} | ${target} | ${met ? 'met' : '**missed**'} |`);
  }
}
await listener.close();
