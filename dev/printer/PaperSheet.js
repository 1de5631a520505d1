import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../src/components/Text';
import { DevSheet } from '../panel/DevSheet';
import { PaperSlip } from './PaperSlip';

const MAX_VISIBLE_SLIP_COUNT = 20;

/** Shows the virtual printer's latest `slips`, the newest first. */
export function PaperSheet({ slips, onClose }) {
  const visibleSlips = slips.slice(-MAX_VISIBLE_SLIP_COUNT).reverse();

  return (
    <DevSheet title="Printed paper" onClose={onClose}>
      <View style={styles.tray}>
        <Text variant="small" color="textOnFill" align="center">
          {slips.length === 0 ? 'Nothing has been printed yet.' : 'The newest slip is first.'}
        </Text>
        {visibleSlips.map((slip, index) => (
          <PaperSlip key={index} slip={slip} />
        ))}
      </View>
    </DevSheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  tray: {
    gap: theme.spacing.md,
    padding: theme.spacing.xxl,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.divider,
  },
}));
