import './BrowserFrame.css';

import { View } from 'react-native';
import { FILL_STYLE } from '../../src/styles/tokens';
import { DevBar } from './DevBar';
import { OverlayHost } from './OverlayHost';

/** Puts the dev bar where a phone has its status bar, so that it covers no control. */
export function BrowserFrame({ devContext, children }) {
  return (
    <View style={FILL_STYLE}>
      <DevBar devContext={devContext} />
      <OverlayHost devContext={devContext}>{children}</OverlayHost>
    </View>
  );
}
