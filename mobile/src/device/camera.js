import { File } from 'expo-file-system';
import {
  CameraType,
  getCameraPermissionsAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { privateFile } from './files';

export const isCameraAllowed = async () => (await getCameraPermissionsAsync()).granted;

/** Resolves to `{image}`, which can go in a FormData, to `{denied: true}`, or to `{}` on cancel. */
export async function takeSelfie() {
  if (!(await requestCameraPermissionsAsync()).granted) return { denied: true };
  const { assets } = await launchCameraAsync({ cameraType: CameraType.front, quality: 0.7 });
  if (!assets) return {};
  const kept = privateFile('selfie.jpg');
  await new File(assets[0].uri).move(kept, { overwrite: true });
  return { image: { uri: kept.uri, name: kept.name, type: 'image/jpeg' } };
}
