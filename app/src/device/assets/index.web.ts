import { Asset } from 'expo-asset';
import { reloadIfUpgraded } from '../offlineShell/index.web';

export async function readTextAsset(module: number): Promise<string> {
  const response = await fetch(Asset.fromModule(module).uri);
  if (response.status === 404) reloadIfUpgraded();
  if (!response.ok) throw new Error(`The text could not be loaded (${response.status}).`);
  return response.text();
}
