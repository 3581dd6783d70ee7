// A component whose code loads when it is first shown.
import { type ComponentType } from 'react';
import { View } from 'react-native';
import { StatusView } from '@/components/StatusView';
import { useLoaded } from '@/components/useLoaded';
import { usePalette } from '@/theme/usePalette';

/**
 * Unlike React.lazy it draws at once when preloaded, never holds a result back for a fallback's
 * sake, and can try again after a failure.
 */
export function lazyComponent<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async () => void (Loaded ??= await load());

  function Loading(props: Props) {
    const { error, retry } = useLoaded(preload);
    const backgroundColor = usePalette().sheet;
    if (Loaded) return <Loaded {...props} />;
    const failure = error && {
      message: 'This screen could not be loaded. Check your connection.',
      action: { label: 'Try again', onPress: retry },
    };
    return (
      <View style={{ flex: 1, backgroundColor }}>
        <StatusView {...failure} />
      </View>
    );
  }

  return Object.assign(Loading, { preload });
}
