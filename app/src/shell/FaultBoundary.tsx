// Stands in for screens that threw while drawing. Playback lives outside React, so it goes on.
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { PlayButton } from '@/components/player/PlayButton';
import { StatusView } from '@/components/StatusView';
import { logged } from '@/failures/log';
import { t } from '@/messages';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  children: ReactNode;
  /** Leaves the screen for Home. */
  onLeave?(): void;
}

function Fault({ resetErrorBoundary, onLeave }: FallbackProps & Pick<Props, 'onLeave'>) {
  const { bottom } = useSafeAreaInsets();
  const engaged = useAppSelector(({ nowPlaying }) => nowPlaying.engaged);
  return (
    <View style={[styles.screen, { backgroundColor: usePalette().sheet }]}>
      <StatusView
        icon="alert-circle-outline"
        message={t('common.screenFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => resetErrorBoundary() }}
      />
      <View style={[styles.ways, { paddingBottom: bottom + space.xl }]}>
        {engaged && <PlayButton size={56} />}
        {onLeave && <Button label={t('common.seeAllSurahs')} onPress={onLeave} />}
      </View>
    </View>
  );
}

export function FaultBoundary({ children, onLeave }: Props) {
  return (
    <ErrorBoundary
      onError={logged('drawing a screen')}
      fallbackRender={(props) => <Fault {...props} onLeave={onLeave} />}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  ways: { gap: space.l, alignItems: 'center' },
});
