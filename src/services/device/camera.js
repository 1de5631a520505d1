import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

// Retail codes, Code 39 (carriers and invoices), Code 128 (shop labels) and invoice QR codes.
const SCANNER_SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code39', 'code128', 'qr'],
};

/** Fills its parent, and calls `onDetect(text)` for every frame that contains a code. */
function CameraPreview({ isTorchOn, onDetect, onError, children }) {
  return (
    <>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={({ data }) => onDetect(data)}
        onMountError={onError}
      />
      {children}
    </>
  );
}

/** Provides the camera permission and preview. Unmounting `Preview` releases the camera. */
export function createCamera() {
  return {
    getPermission: () => Camera.getCameraPermissionsAsync(),
    requestPermission: () => Camera.requestCameraPermissionsAsync(),
    Preview: CameraPreview,
  };
}
