import { Camera } from 'expo-camera';

export { prepareQrDecoder } from './qrDecoder.service';

export const cameraPermission = {
  get: () => Camera.getCameraPermissionsAsync(),
  request: () => Camera.requestCameraPermissionsAsync(),
};
