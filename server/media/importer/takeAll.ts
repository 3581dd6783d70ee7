// Works on several files at once, and shelves them in order, so that the result never depends on
// which one finished first.
import { READ_AHEAD_BYTES } from '../limits';
import { skipFile } from './ImportContext';
import { WrongAyah } from './judge';
import type { Offer } from './offers';
import type { SetImport } from './SetImport';
import type { Shelf } from './Shelf';
import { takeOffer, type Taken } from './takeOffer';

interface Pace {
  filesAtOnce: number;
  /** Called between files. */
  pause(): Promise<void>;
}

export async function takeAll(job: SetImport, shelf: Shelf, offers: Offer[], pace: Pace) {
  const { report, tally } = job;
  const inHand: { offer: Offer; taking: Promise<Taken> }[] = [];
  let [next, done] = [0, 0];
  const hasRoomFor = ({ bytes }: Offer) =>
    inHand.length === 0 ||
    (inHand.length < pace.filesAtOnce &&
      inHand.reduce((sum, { offer }) => sum + offer.bytes, bytes) <= READ_AHEAD_BYTES);

  async function shelve({ label }: Offer, taking: Promise<Taken>): Promise<void> {
    try {
      const { parts, heardAs } = await taking;
      if (heardAs) report.say(`${label}: ${heardAs}.`);
      for (const part of parts) await shelf.put(part);
    } catch (error) {
      if (error instanceof WrongAyah) tally.wrongAyahs.push(error);
      else skipFile(report)(error);
    }
  }

  try {
    for (; done < offers.length; report.progress(++done, offers.length)) {
      for (; next < offers.length && hasRoomFor(offers[next]!); next++) {
        const [offer, place] = [offers[next]!, next];
        const taking = takeOffer(job, offer, (share) => {
          if (place === done) report.progress(done + share, offers.length);
        });
        // Its failure is met in its turn.
        taking.catch(() => {});
        inHand.push({ offer, taking });
      }
      const { offer, taking } = inHand.shift()!;
      await shelve(offer, taking);
      await pace.pause();
    }
  } finally {
    // After a failure the files in hand are finished, so that none is at work behind our back.
    await Promise.allSettled(inHand.map(({ taking }) => taking));
  }
  await shelf.settle();
}
