import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Returns a bundled asset as a readable file. A release build copies it from the app's package, without the network. */
export async function loadAssetFile(assetId: number): Promise<File> {
  // On Android, fromModule marks a bundled image as downloaded, with a resource name as its localUri.
  const { name, type, hash, uri } = Asset.fromModule(assetId);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(localUri ?? uri);
}
