import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DevBar } from './DevBar';
import { OverlayHost } from './OverlayHost';

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WIDTH = 500;

/** Centers a phone-sized view in a wide window. The dev bar takes the status bar's position. */
export function BrowserFrame({ devContext, children }) {
  const isWide = useWindowDimensions().width > MAX_PHONE_WIDTH;

  return (
    <View style={[styles.fill, isWide && styles.backdrop]}>
      <View style={[styles.fill, isWide && styles.phone]}>
        <DevBar devContext={devContext} />
        <OverlayHost devContext={devContext}>{children}</OverlayHost>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fill: { flex: 1 },
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.spacing.lg,
    backgroundColor: theme.colors.inputBorder,
  },
  phone: {
    width: PHONE_SIZE.width,
    maxHeight: PHONE_SIZE.height,
    borderRadius: theme.radius.sheet,
    overflow: 'hidden',
  },
}));
