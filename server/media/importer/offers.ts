// The files that an import will try, in the order in which it takes them.
import { audioFileName, type AudioSet } from '@core/media';
import { refOfNumber, refsInRange, wholeSurah, type AyahRef } from '@core/reference';
import { JUZS } from '@core/surahs';
import { MAX_AYAH_BYTES, MAX_SURAH_BYTES, READ_AHEAD_BYTES } from '../limits';
import { AUDIO_EXTENSION } from '../mp3/otherFormats';
import { lastNameOf, type FileSet, type ListedFile } from '../sources/FileSet';
import { claimOf, type Claim } from './claims';
import type { ImportContext } from './ImportContext';
import type { SetDraft } from './SetDraft';
import type { SetImport } from './SetImport';
import type { Tally } from './Tally';

export interface Offer {
  /** How messages name it. */
  label: string;
  claim: Claim;
  /** What reading it ahead would cost. */
  bytes: number;
  localPath?: string;
  /** Undefined when an archive turns out not to have it. */
  read(): Promise<Buffer | undefined>;
  /** It is the set's own copy, which must stay byte for byte the same. */
  stored?: boolean;
}

/** What Macs and Windows put beside a person's files. */
const LITTER = /(^|[\\/])(\.[^.\\/]|__MACOSX|thumbs\.db$|desktop\.ini$)/i;

const limitFor = ({ ayah }: Claim) => (ayah ? MAX_AYAH_BYTES : MAX_SURAH_BYTES);

const offerOf = ({ path, bytes, localPath, read }: ListedFile, claim: Claim): Offer => ({
  label: path,
  claim,
  bytes,
  localPath,
  read: () => read(limitFor(claim)),
});

const expectedSurah = ({ expected }: Claim) => expected && refOfNumber(expected.first).surah;

/** The parts of a surah come together, and files that say nothing of themselves come last. */
function inTakingOrder(offers: Offer[]): Offer[] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const rank = ({ claim }: Offer) => claim.expected?.first ?? Number.MAX_SAFE_INTEGER;
  return offers.sort((a, b) => rank(a) - rank(b) || compare(a.label, b.label));
}

/** Those that may hold one of the surahs. */
export function offersFor({ surahs, loose }: SetImport, offers: Offer[]): Offer[] {
  const mayBeJuz = loose && offers.length <= JUZS.length;
  return offers.filter(
    ({ claim }) =>
      claim.surahs.length === 0 ||
      [...claim.surahs, expectedSurah(claim)!].some((surah) => surahs.includes(surah)) ||
      (mayBeJuz && claim.number !== undefined && claim.number <= JUZS.length),
  );
}

/** `folder` is the name of the folder that holds the files. */
export function listedOffers(files: ListedFile[], folder: string, tally: Tally): Offer[] {
  const offers = files.flatMap((file) => {
    if (LITTER.test(file.path)) return [];
    const isAudio = AUDIO_EXTENSION.test(file.path) || files.length === 1;
    if (!isAudio) return tally.leaveOut('not audio', file.path) ?? [];
    const claim = claimOf(`${folder}/${file.path}`);
    if (claim.ayah?.ayah !== 0) return offerOf(file, claim);
    return tally.leaveOut('an opening, which is no ayah', file.path) ?? [];
  });
  return inTakingOrder(offers);
}

/** A library entry's files are all of one layout, and are known by their names. */
export function namedOffers(
  offers: Offer[],
  layout: AudioSet['layout'],
  audio: FileSet,
  tally: Tally,
) {
  const kind = layout === 'per-ayah' ? 'an ayah' : 'a surah';
  const byName = new Map<string, Offer>();
  for (const offer of offers) {
    const { ayah, surahs } = offer.claim;
    const name = lastNameOf(offer.label);
    const twin = byName.get(name);
    if (surahs.length === 0 || Boolean(ayah) !== (layout === 'per-ayah')) {
      tally.leaveOut(`not named for ${kind}`, offer.label);
    } else if (twin) {
      // Asked for by name, the file set refuses to choose between the two.
      const read = () => audio.read(name, limitFor(offer.claim));
      byName.set(name, { ...twin, label: name, localPath: undefined, read });
    } else byName.set(name, offer);
  }
  return [...byName.values()];
}

function offerByName(
  draft: SetDraft,
  ref: AyahRef,
  read: (name: string, limit: number) => Promise<Buffer | undefined>,
): Offer {
  const label = audioFileName(draft.facts.layout, ref);
  const claim = claimOf(label);
  const bytes = draft.fileNamed(label)?.bytes ?? (claim.ayah ? 0 : READ_AHEAD_BYTES / 2);
  return { label, claim, bytes, read: () => read(label, limitFor(claim)) };
}

const storedOffer = (draft: SetDraft, ref: AyahRef): Offer => ({
  ...offerByName(draft, ref, draft.read),
  stored: true,
});

/** An archive cannot be listed, so it is asked for every file that is not held already. */
export function archiveOffers({ surahs, replace }: ImportContext, draft: SetDraft, audio: FileSet) {
  const { layout } = draft.facts;
  return surahs
    .flatMap((surah) =>
      layout === 'per-ayah' ? refsInRange(wholeSurah(surah)) : { surah, ayah: 1 },
    )
    .map((ref) =>
      draft.has(audioFileName(layout, ref)) && !replace
        ? storedOffer(draft, ref)
        : offerByName(draft, ref, audio.read),
    );
}

/** The set's own files that have something to gain, and for which the same audio was not offered. */
export function leftoverOffers(job: SetImport, offered: Offer[]): Offer[] {
  const { draft, surahs, tried, check } = job;
  const nameOf = (ref: AyahRef) => audioFileName(draft.facts.layout, ref);
  // Timings that came with other audio are for that audio.
  const claimed = new Set(
    offered.map(({ claim }) => nameOf(claim.ayah ?? { surah: claim.surahs[0] ?? 0, ayah: 1 })),
  );
  const offers = new Map<string, Offer>();
  for (const surah of surahs) {
    for (const { ayah, words } of draft.indexes.get(surah)?.ayahs ?? []) {
      const name = nameOf({ surah, ayah });
      const hasTimings = Boolean(job.timings ?? job.words) && !claimed.has(name);
      const gains = hasTimings || (check === 'recitation' && !words);
      const isDone = draft.isNew(name) || tried.has(draft.fileNamed(name)?.md5 ?? '');
      if (gains && draft.has(name) && !isDone)
        offers.set(name, storedOffer(draft, { surah, ayah }));
    }
  }
  return [...offers.values()];
}
