import { logged } from '@/failures/log';

let asked = false;

/** For the web, where a browser may otherwise evict what is stored when its disk runs low. */
export function askToKeepStorage(): void {
  if (!asked) navigator.storage?.persist().catch(logged('asking to keep storage'));
  asked = true;
}
