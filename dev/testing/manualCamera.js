import { View } from 'react-native';

/** A camera adapter for screen tests. Fire `detect` on the `camera-preview` element to scan. */
export function createManualCamera(permission = { granted: true, canAskAgain: true }) {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    Preview: (props) => <View testID="camera-preview" {...props} />,
  };
}
