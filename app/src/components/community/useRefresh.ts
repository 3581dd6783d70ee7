import { useServices } from '@/store/hooks';

/** Reloads all that the community shows, and sends what is pending. */
export function useRefresh() {
  const { community } = useServices();
  return () => void community().then(({ refresh }) => refresh());
}
