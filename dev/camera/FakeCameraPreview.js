import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '../../src/components/Row';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { SCAN_DEBOUNCE_MS } from '../../src/screens/scanner/scanDebouncer';
import { useSampleCodes } from './useSampleCodes';

const FRAME_INTERVAL_MS = 50;

/** Reports a chosen code in two consecutive frames, as a camera would, and then removes it. */
function useCodeInView(onDetect) {
  const [codeInView, setCodeInView] = useState(null);
  const reportFrame = useEffectEvent(onDetect);

  useEffect(() => {
    if (codeInView === null) {
      return undefined;
    }
    reportFrame(codeInView);
    let timer = setTimeout(() => {
      reportFrame(codeInView);
      timer = setTimeout(() => setCodeInView(null), SCAN_DEBOUNCE_MS);
    }, FRAME_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [codeInView]);

  return [codeInView, setCodeInView];
}

export function FakeCameraPreview({ isTorchOn, onDetect, children }) {
  const { productCodes, otherCodes } = useSampleCodes();
  const [codeInView, showCode] = useCodeInView(onDetect);
  const [typedCode, setTypedCode] = useState('');

  function renderCodeButton({ label, text }) {
    const isInView = text === codeInView;
    return (
      <Touchable
        key={label}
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

  return (
    <View style={styles.preview(isTorchOn)}>
      {children}
      {[productCodes, otherCodes].map((codes, rowIndex) => (
        <ScrollView
          key={rowIndex}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
        >
          <Row gap="xs" style={styles.row}>
            {codes.map(renderCodeButton)}
          </Row>
        </ScrollView>
      ))}
      <Row gap="xs" style={styles.row}>
        <TextInput
          aria-label="Code in front of the camera"
          placeholder="Fake camera: any other code"
          value={typedCode}
          onChangeText={setTypedCode}
          onSubmitEditing={() => showCode(typedCode || null)}
          style={styles.input}
        />
        {renderCodeButton({ label: 'Show to camera', text: typedCode })}
      </Row>
    </View>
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
    ...theme.typography.caption,
    flex: 1,
    minWidth: 0,
    paddingVertical: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.pill,
    color: theme.colors.camera,
    backgroundColor: theme.colors.onSolidSecondary,
  },
}));
