import { memo, useEffect, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '../../src/components/Row';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { useStableCallback } from '../../src/hooks/useStableCallback';
import { SCAN_DEBOUNCE_MS } from '../../src/screens/scanner/scanDebouncer';
import { typography } from '../../src/styles/typography';
import { useSampleCodes } from './useSampleCodes';

const FRAME_INTERVAL_MS = 50;

/** Reports a chosen code in two consecutive frames, as a camera would, and then removes it. */
function useCodeInView(onDetect) {
  const [codeInView, setCodeInView] = useState(null);

  useEffect(() => {
    if (codeInView === null) {
      return undefined;
    }
    onDetect(codeInView);
    let timer = setTimeout(() => {
      onDetect(codeInView);
      timer = setTimeout(() => setCodeInView(null), SCAN_DEBOUNCE_MS);
    }, FRAME_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [codeInView, onDetect]);

  return [codeInView, setCodeInView];
}

export function FakeCameraPreview({ isTorchOn, onDetect, children }) {
  const reportDetection = useStableCallback(onDetect);

  return (
    <View style={styles.preview(isTorchOn)}>
      {children}
      <CodeControls onDetect={reportDetection} />
    </View>
  );
}

// Memoized, so that the benchmark times the scanner and not these controls.
const CodeControls = memo(function CodeControls({ onDetect }) {
  const { productCodes, otherCodes } = useSampleCodes();

  return (
    <>
      <CodeRow codes={productCodes} onDetect={onDetect} />
      <CodeRow codes={otherCodes} onDetect={onDetect} />
      <TypedCodeRow onDetect={onDetect} />
    </>
  );
});

function CodeRow({ codes, onDetect }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <Row gap="xs" style={styles.row}>
        {codes.map((code) => (
          <CodeButton key={code.text} {...code} onDetect={onDetect} />
        ))}
      </Row>
    </ScrollView>
  );
}

function TypedCodeRow({ onDetect }) {
  const [text, setText] = useState('');

  return (
    <Row gap="xs" style={styles.row}>
      <TextInput
        aria-label="Code in front of the camera"
        placeholder="Fake camera: any code"
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <CodeButton label="Show to camera" text={text} onDetect={onDetect} />
    </Row>
  );
}

function CodeButton({ label, text, onDetect }) {
  const [codeInView, showCode] = useCodeInView(onDetect);
  const isInView = text === codeInView;

  return (
    <Touchable
      disabled={!text || isInView}
      onPress={() => showCode(text)}
      style={styles.button(isInView)}
    >
      <Text variant="captionStrong" color="onSolid">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  preview: (isTorchOn) => ({
    flex: 1,
    paddingBottom: theme.spacing.xs,
    backgroundColor: isTorchOn ? '#4B5563' : theme.colors.camera,
  }),
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: theme.spacing.sm, paddingBottom: theme.spacing.xs },
  button: (isInView) => ({
    paddingVertical: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.pill,
    backgroundColor: isInView ? theme.colors.primary : '#374151',
  }),
  input: {
    ...typography.caption,
    flex: 1,
    minWidth: 0,
    paddingVertical: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.pill,
    color: theme.colors.camera,
    backgroundColor: theme.colors.onSolidSecondary,
  },
}));
