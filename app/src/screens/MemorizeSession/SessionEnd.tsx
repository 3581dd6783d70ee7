import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { StatusView } from '@/components/StatusView';
import { t } from '@/messages';
import { studyApi } from '@/store/study';
import { space } from '@/theme/metrics';
import { useSettled } from './useSettled';

export function SessionEnd({ planId, wasEmpty }: { planId: string; wasEmpty: boolean }) {
  const navigation = useNavigation();
  const settled = useSettled();
  const { data } = studyApi.usePlanQuery({ id: planId, limit: 0 });
  return (
    <>
      <StatusView
        icon="checkmark-circle-outline"
        message={wasEmpty ? t('study.nothingDue') : t('study.sessionComplete')}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
      {Boolean(data?.plan.unstarted) && (
        <Button
          icon="add"
          label={t('study.learnMore')}
          disabled={!settled}
          style={styles.more}
          onPress={() =>
            navigation.dispatch(StackActions.replace('Review', { planId, kind: 'more' }))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ more: { margin: space.l } });
