import { Camera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { convertToPermissionStatus } from './permissions.js';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

export const cameraPermission = {
  getPermissionStatus: async () => convertToPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  openSettings,
};

/** Fills its parent with the back camera, and calls `onCode(text)` for every frame that shows a QR code. */
export function QrScanner({ isTorchOn, onCode }) {
  return (
    <CameraView
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}
