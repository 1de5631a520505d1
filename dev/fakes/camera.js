import { FakeCameraPreview } from '../camera/FakeCameraPreview';

export function createFakeCamera(devContext) {
  const cameraDenied = devContext.addSwitch({ key: 'cameraDenied', label: 'Camera denied' });
  const getPermission = async () => ({ granted: !cameraDenied.isOn(), canAskAgain: false });

  return { getPermission, requestPermission: getPermission, Preview: FakeCameraPreview };
}
