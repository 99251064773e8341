const { phone: mockPhone } = require('../phone');

// `phone.camera` is `{granted, sees}`: the permission, and the bytes of the next picture.
jest.mock('expo-image-picker', () => {
  const permission = async () => ({ granted: mockPhone.camera.granted });
  return {
    CameraType: { front: 'front' },
    getCameraPermissionsAsync: permission,
    requestCameraPermissionsAsync: permission,
    async launchCameraAsync() {
      if (!mockPhone.camera.sees) return { canceled: true, assets: null };
      // Android leaves the camera's own file behind, beside the smaller copy that it returns.
      const [, uri] = ['taken', 'compressed'].map((name) => {
        const address = `file:///cache/ImagePicker/${name}.jpg`;
        mockPhone.files.set(address, mockPhone.camera.sees);
        return address;
      });
      return { canceled: false, assets: [{ uri }] };
    },
  };
});

jest.mock('expo-video', () => ({
  useVideoPlayer: (source) => ({ source, addListener: () => ({ remove() {} }) }),
  VideoView: 'VideoView',
}));
