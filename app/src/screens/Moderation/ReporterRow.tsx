import { StyleSheet, View } from 'react-native';
import type { Author } from '@core/community';
import { AppText } from '@/components/AppText';
import { AskFirst } from '@/components/community/AskFirst';
import { IconButton } from '@/components/IconButton';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import { communityApi } from '@/store/community';

export function ReporterRow({ reporter: { uid, displayName: name } }: { reporter: Author }) {
  const [undoReports] = communityApi.useUndoReportsMutation();
  const undo = () =>
    toastOutcome(undoReports(uid), ({ undone }) => t('community.reportsUndone', { count: undone }));
  return (
    <View style={styles.row}>
      <AppText variant="caption" tone="ink" style={styles.name}>
        {t('community.reportedBy', { name })}
      </AppText>
      <AskFirst
        title={t('community.undoReports')}
        message={t('community.undoReportsQuestion', { name })}
        confirmLabel={t('community.undoReports')}
        onConfirm={undo}
      >
        {(ask) => (
          <IconButton
            icon="arrow-undo-outline"
            tone="accent"
            label={t('community.undoReportsBy', { name })}
            onPress={ask}
          />
        )}
      </AskFirst>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
