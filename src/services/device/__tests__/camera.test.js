import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createCamera } from '../camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

function renderPreview(props) {
  const { Preview } = createCamera();
  render(<Preview {...props} />);
  return CameraView.mock.lastCall[0];
}

test('requesting the permission resolves with the answer to the system prompt', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await createCamera().requestPermission()).toEqual({ granted: false, canAskAgain: false });
});

test('reading the permission shows no prompt', async () => {
  await createCamera().getPermission();

  expect(Camera.getCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('the preview reports the text of a detected code', () => {
  const onDetect = jest.fn();

  renderPreview({ onDetect }).onBarcodeScanned({ type: 'ean13', data: '4710000000017' });

  expect(onDetect).toHaveBeenCalledWith('4710000000017');
});

test('the preview looks for product, carrier and invoice codes', () => {
  expect(renderPreview().barcodeScannerSettings.barcodeTypes).toEqual(
    expect.arrayContaining(['ean13', 'code39', 'qr']),
  );
});

test('the preview turns on the torch', () => {
  expect(renderPreview({ isTorchOn: true }).enableTorch).toBe(true);
});
