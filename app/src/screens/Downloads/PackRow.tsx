// One pack: its size or progress, and what can be done with it.
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SURAHS } from '@core/surahs';
import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorNote } from '@/components/ErrorNote';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { useDownloadCommand } from '@/components/useDownloadCommand';
import { useDownloadHold } from '@/components/useDownloadHold';
import { describePack } from '@/downloads/describe';
import type { DownloadManager } from '@/downloads/manager';
import { isActive, storedBytes, type DownloadPack } from '@/downloads/pack';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { formatBytes } from '@/messages/format';
import { localName } from '@/messages/language';
import { BUNDLED_EDITION } from '@/quran/translations';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { PackSurahs } from './PackSurahs';

interface Props {
  pack: DownloadPack;
  /** The whole set, if the server still has it. */
  offer?: DownloadPack;
  /** Opens the list of its surahs, with this one first. */
  surah?: number;
}

interface Action {
  icon: IconName;
  verb: 'pause' | 'resume' | 'retry' | 'download' | 'downloadAll';
  run(manager: DownloadManager): void;
}

function mainAction({ pack, offer }: Props): Action | undefined {
  const { id, state } = pack;
  const resume = (manager: DownloadManager) => manager.resume(id);
  if (isActive(pack)) return { icon: 'pause', verb: 'pause', run: (manager) => manager.pause(id) };
  if (state === 'paused') return { icon: 'play', verb: 'resume', run: resume };
  if (state === 'failed') return { icon: 'refresh', verb: 'retry', run: resume };
  const run = (manager: DownloadManager) => manager.start(offer ?? pack);
  if (state === 'notStarted') return { icon: 'cloud-download-outline', verb: 'download', run };
  const isPart = pack.kind !== 'translationText' && pack.surahsWanted.length < SURAHS.length;
  if (offer && isPart && offer.bytesTotal > storedBytes(pack)) {
    return { icon: 'cloud-download-outline', verb: 'downloadAll', run };
  }
}

export const PackRow = memo(function PackRow({ pack, offer, surah }: Props) {
  const [asking, setAsking] = useState<'delete' | 'downloadAll'>();
  const [listing, setListing] = useState(surah !== undefined);
  const hold = useDownloadHold();
  const commandDownloads = useDownloadCommand();
  const borderColor = usePalette().base;
  const action = mainAction({ pack, offer });
  const isText = pack.kind === 'translationText';
  const title = localName(pack.name);
  // An edition's text and its audio share a name.
  const name = t(`library.packNames.${pack.kind}`, { name: title });
  const begun = pack.state !== 'notStarted';
  // An update to the bundled text would only be fetched again.
  const deletable = (begun || pack.bytesDone > 0) && !(isText && pack.refId === BUNDLED_EDITION.id);
  const listable = !isText && Object.keys(pack.surahBytes).length > 0;

  function confirmed(command: Action['run']): void {
    setAsking(undefined);
    commandDownloads(command);
  }

  return (
    <View style={[styles.pack, { borderColor }]}>
      <View testID={`pack-${pack.id}`} style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption">{describePack(begun ? pack : (offer ?? pack), hold)}</AppText>
          {begun && pack.state !== 'complete' && (
            <ProgressBar label={title} share={pack.bytesDone / (pack.bytesTotal || 1)} />
          )}
          <ErrorNote message={pack.problem && describeFailure(pack.problem)} />
        </View>
        {listable && (
          <IconButton
            icon={listing ? 'chevron-up' : 'chevron-down'}
            label={t('library.actions.listSurahs', { name })}
            aria-expanded={listing}
            onPress={() => setListing(!listing)}
          />
        )}
        {deletable && (
          <IconButton
            icon="trash-outline"
            label={t('library.actions.delete', { name })}
            onPress={() => setAsking('delete')}
          />
        )}
        {action && (
          <IconButton
            icon={action.icon}
            label={t(`library.actions.${action.verb}`, { name })}
            onPress={() =>
              action.verb === 'downloadAll'
                ? setAsking('downloadAll')
                : commandDownloads(action.run)
            }
          />
        )}
      </View>
      {listable && listing && <PackSurahs pack={pack} first={surah} />}
      {asking === 'delete' && (
        <ConfirmDialog
          title={t('library.deleteDownload')}
          message={t('library.deleteQuestion', { name, size: formatBytes(storedBytes(pack)) })}
          confirmLabel={t('common.delete')}
          onConfirm={() => confirmed((manager) => manager.remove(pack.id))}
          onCancel={() => setAsking(undefined)}
        />
      )}
      {asking === 'downloadAll' && offer && (
        <ConfirmDialog
          title={t('library.downloadAll')}
          message={t('library.downloadAllQuestion', {
            name,
            size: formatBytes(offer.bytesTotal - storedBytes(pack)),
          })}
          confirmLabel={t('library.download')}
          onConfirm={() => confirmed((manager) => manager.start(offer))}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pack: { marginHorizontal: space.m, borderBottomWidth: 2 },
  row: { minHeight: 69, paddingVertical: space.s, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: space.xs, paddingEnd: space.xs },
});
