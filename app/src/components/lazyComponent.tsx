// A component whose code loads when it is first shown.
import { useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { StatusView } from '@/components/StatusView';
import { logProblem } from '@/failures/log';
import { t } from '@/messages';
import { usePalette } from '@/theme/usePalette';

/**
 * Unlike React.lazy it draws at once when preloaded, never holds a result back for a fallback's
 * sake, and can try again after a failure.
 */
export function lazyComponent<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async () => void (Loaded ??= await load());

  function Loading(props: Props) {
    const [state, setState] = useState(Loaded ? 'loaded' : 'loading');
    useEffect(() => {
      if (state !== 'loading') return;
      preload().then(
        () => setState('loaded'),
        (error) => {
          logProblem('loading a screen', error);
          setState('failed');
        },
      );
    }, [state]);
    const backgroundColor = usePalette().sheet;
    if (Loaded) return <Loaded {...props} />;
    const failure = state === 'failed' && {
      message: t('common.screenNotLoaded'),
      action: { label: t('common.tryAgain'), onPress: () => setState('loading') },
    };
    return (
      <View style={{ flex: 1, backgroundColor }}>
        <StatusView {...failure} />
      </View>
    );
  }

  return Object.assign(Loading, { preload });
}
