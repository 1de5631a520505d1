import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';

const SCREEN_HEIGHT_RATIO = 0.4;
const FRAME_MAX_HEIGHT = 160;

const PILL_BY_STATUS = {
  accepted: { icon: 'checkmark-circle', background: 'confirm' },
  rejected: { icon: 'alert-circle', background: 'destructive' },
  ignored: { icon: 'scan-outline', background: 'backdrop' },
};

export function Viewfinder({ scanner, hint }) {
  const { Preview } = useServices().camera;
  const isFocused = useIsFocused();
  const height = useSafeAreaFrame().height * SCREEN_HEIGHT_RATIO;
  const { cameraAccess, feedback, isTorchOn, handleDetection } = scanner;

  return (
    <View style={styles.viewfinder(height)}>
      {isFocused && cameraAccess.status === 'granted' && (
        <Preview
          isTorchOn={isTorchOn}
          onDetect={handleDetection}
          onError={cameraAccess.reportFailure}
        >
          <View style={styles.guides}>
            <View style={styles.frame} />
            <FeedbackPill {...(feedback ?? { status: 'ignored', message: hint })} />
          </View>
        </Preview>
      )}
    </View>
  );
}

function FeedbackPill({ status, message }) {
  const { icon, background } = PILL_BY_STATUS[status];

  if (!message) {
    return null;
  }
  return (
    <View style={styles.pill(background)}>
      <Icon name={icon} color="onSolid" />
      <Text variant="label" color="onSolid" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  viewfinder: (height) => ({ height, overflow: 'hidden', backgroundColor: theme.colors.camera }),
  guides: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  frame: {
    flex: 1,
    width: '76%',
    maxHeight: FRAME_MAX_HEIGHT,
    borderWidth: theme.sizes.selectedBorder,
    borderColor: theme.colors.cameraFrame,
    borderRadius: theme.radius.sheet,
  },
  pill: (background) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    maxWidth: '100%',
    paddingVertical: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors[background],
  }),
  message: { flexShrink: 1 },
}));
