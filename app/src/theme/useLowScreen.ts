import { useWindowDimensions } from 'react-native';

/** A phone on its side. The width tells it from an upright one whose keyboard is open. */
export function useLowScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return height < 500 && width >= 560;
}
