// What the server offers, beside what is on the device.
import type { Catalog } from '@core/media';
import { reciterPack, textPack, translationAudioPack, type DownloadPack } from './pack';

/** An unstarted pack for everything that the server holds. */
export function offeredPacks({ reciters, editions }: Catalog): DownloadPack[] {
  const held = editions.filter(({ available }) => available);
  return [
    ...reciters.filter(({ available }) => available).map(reciterPack),
    ...held.flatMap((edition) =>
      edition.audio?.coverage.length ? [translationAudioPack(edition, edition.audio)] : [],
    ),
    ...held.map(textPack),
  ];
}

/** Whether the server's copy has changed since `stored` was asked for. */
export function isOutdated(stored: DownloadPack | undefined, offer: DownloadPack): boolean {
  if (!stored || stored.state === 'notStarted') return false;
  if (stored.kind === 'translationText') {
    return offer.kind === stored.kind && offer.source.version > stored.source.version;
  }
  return (
    offer.kind === stored.kind &&
    (offer.source.revision !== stored.source.revision ||
      offer.source.baseUrl !== stored.source.baseUrl)
  );
}
