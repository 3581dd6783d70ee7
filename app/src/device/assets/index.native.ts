import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a bundled text asset. Android keeps assets in the package, so they are unpacked first. */
export async function readTextAsset(module: number): Promise<string> {
  const asset = await Asset.fromModule(module).downloadAsync();
  return new File(asset.localUri ?? asset.uri).text();
}
