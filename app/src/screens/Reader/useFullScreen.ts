import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { usePlayerKeys } from '@/components/player/usePlayerKeys';

/** Escape, or Android's back button, leaves full screen before it leaves the Reader. */
export function useFullScreen() {
  const [wanted, setFullScreen] = useState(false);
  const showing = useIsFocused() && wanted;
  usePlayerKeys(showing, { Escape: () => setFullScreen(false) });
  useEffect(() => {
    if (!showing || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener(
      'hardwareBackPress',
      () => (setFullScreen(false), true),
    );
    return () => back.remove();
  }, [showing]);
  return { fullScreen: wanted, hidesStatusBar: showing, setFullScreen };
}
