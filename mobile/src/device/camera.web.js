import { CameraType, launchCameraAsync } from 'expo-image-picker';

// A browser hands over to the phone's camera or a file chooser, and neither needs a permission.
export const isCameraAllowed = async () => true;

export async function takeSelfie() {
  const { assets } = await launchCameraAsync({ cameraType: CameraType.front });
  if (!assets) return {};
  URL.revokeObjectURL(assets[0].uri);
  return { image: assets[0].file };
}
