import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { shadows } from '../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

export function SegmentedControl({ options, value, onChange, label }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

function Segment({ option, selected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={option.accessibilityLabel}
      onPress={onPress}
      style={styles.segment}
    >
      <View style={[styles.thumb, selected && styles.selectedThumb]}>
        <Text
          variant="label"
          color={selected ? 'text' : 'textOnFill'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {option.label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: THUMB_INSET,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.fill,
  },
  segment: {
    flex: 1,
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    paddingVertical: THUMB_INSET,
  },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: theme.radius.card - THUMB_INSET },
  selectedThumb: { backgroundColor: theme.colors.selectedSegment, boxShadow: shadows.raised },
}));
