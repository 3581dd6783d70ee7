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
import { describePack, formatBytes } from '@/downloads/describe';
import type { DownloadManager } from '@/downloads/manager';
import { isActive, type DownloadPack } from '@/downloads/pack';
import { BUNDLED_EDITION } from '@/quran/translations';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  pack: DownloadPack;
  /** The whole set, if the server still has it. */
  offer?: DownloadPack;
}

interface Action {
  icon: IconName;
  verb: string;
  run(manager: DownloadManager): void;
}

/** An edition's text and its audio share a name. */
const NAME_PREFIXES = {
  reciter: '',
  translationAudio: 'the audio of ',
  translationText: 'the text of ',
};

function mainAction({ pack, offer }: Props): Action | undefined {
  const { id, state } = pack;
  const resume = (manager: DownloadManager) => manager.resume(id);
  if (isActive(pack)) return { icon: 'pause', verb: 'Pause', run: (manager) => manager.pause(id) };
  if (state === 'paused') return { icon: 'play', verb: 'Resume', run: resume };
  if (state === 'failed') return { icon: 'refresh', verb: 'Retry', run: resume };
  const run = (manager: DownloadManager) => manager.start(offer ?? pack);
  if (state === 'notStarted') return { icon: 'cloud-download-outline', verb: 'Download', run };
  if (offer && pack.kind !== 'translationText' && pack.surahsWanted.length < SURAHS.length) {
    return { icon: 'cloud-download-outline', verb: 'Download all of', run };
  }
}

export const PackRow = memo(function PackRow({ pack, offer }: Props) {
  const [confirming, setConfirming] = useState(false);
  const hold = useDownloadHold();
  const commandDownloads = useDownloadCommand();
  const borderColor = usePalette().base;
  const action = mainAction({ pack, offer });
  const isText = pack.kind === 'translationText';
  const name = NAME_PREFIXES[pack.kind] + pack.name;
  const begun = pack.state !== 'notStarted';
  // An update to the bundled text would only be fetched again.
  const deletable = (begun || pack.bytesDone > 0) && !(isText && pack.refId === BUNDLED_EDITION.id);

  function remove(): void {
    setConfirming(false);
    commandDownloads((manager) => manager.remove(pack.id));
  }

  return (
    <View testID={`pack-${pack.id}`} style={[styles.row, { borderColor }]}>
      <View style={styles.texts}>
        <AppText variant="label">{pack.name}</AppText>
        <AppText variant="caption">{describePack(begun ? pack : (offer ?? pack), hold)}</AppText>
        {begun && pack.state !== 'complete' && (
          <ProgressBar label={pack.name} share={pack.bytesDone / (pack.bytesTotal || 1)} />
        )}
        <ErrorNote message={pack.problem} />
      </View>
      {deletable && (
        <IconButton
          icon="trash-outline"
          label={`Delete ${name}`}
          onPress={() => setConfirming(true)}
        />
      )}
      {action && (
        <IconButton
          icon={action.icon}
          label={`${action.verb} ${name}`}
          onPress={() => commandDownloads(action.run)}
        />
      )}
      {confirming && (
        <ConfirmDialog
          title="Delete download"
          message={`Delete ${name} from this device? This frees ${formatBytes(pack.bytesDone)}.`}
          confirmLabel="Delete"
          onConfirm={remove}
          onCancel={() => setConfirming(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 71,
    marginHorizontal: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  texts: { flex: 1, gap: space.xs, paddingRight: space.xs },
});
