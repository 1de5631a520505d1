import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { createScanDebouncer } from './scanDebouncer';
import { useCameraAccess } from './useCameraAccess';

const FEEDBACK_DURATION_MS = 4000;

function useScanFeedback() {
  const { haptics } = useServices();
  const [feedback, setFeedback] = useState(null);

  useEffect(() => {
    const clearFeedback = () => setFeedback((current) => (current === feedback ? null : current));
    const timer = feedback && setTimeout(clearFeedback, FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [feedback]);

  function showFeedback(result) {
    if (result.status === 'accepted') {
      haptics.playMedium();
    } else if (result.status === 'rejected') {
      haptics.playError();
    }
    // An ignored code is usually in view together with the code that was just handled.
    setFeedback((current) => (result.status === 'ignored' && current?.message ? current : result));
    if (result.message) {
      AccessibilityInfo.announceForAccessibility(result.message);
    }
  }

  return { feedback: feedback?.message ? feedback : null, showFeedback };
}

/**
 * Holds the state of a `Viewfinder` and its `ManualEntry`.
 * `onCode(text)` returns, or resolves with,
 * `{ status: 'accepted' | 'rejected' | 'ignored', message? }`.
 */
export function useScanner({ onCode, isPaused = false }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const getErrorMessage = useErrorMessage();
  const cameraAccess = useCameraAccess();
  const { feedback, showFeedback } = useScanFeedback();
  const [debouncer] = useState(() => createScanDebouncer(clock));
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isManualEntry, setIsManualEntry] = useState(false);
  const isSubmitting = useRef(false);
  const hasCamera = ['pending', 'granted'].includes(cameraAccess.status);

  async function submitCode(text) {
    isSubmitting.current = true;
    let result;
    try {
      result = await onCode(text);
    } catch (error) {
      result = { status: 'rejected', message: getErrorMessage(error) };
    }
    isSubmitting.current = false;
    showFeedback(result);
    return result;
  }

  function handleDetection(text) {
    if (debouncer.registerDetection(text, { isPaused: isPaused || isSubmitting.current })) {
      submitCode(text);
    }
  }

  const torchAction = {
    icon: isTorchOn ? 'flashlight' : 'flashlight-outline',
    label: t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn'),
    onPress: () => setIsTorchOn(!isTorchOn),
  };
  const entryAction = {
    icon: isManualEntry ? 'camera-outline' : 'keypad-outline',
    label: t(isManualEntry ? 'scanner.useCamera' : 'scanner.typeCode'),
    onPress: () => setIsManualEntry(!isManualEntry),
  };
  const showsCamera = hasCamera && !isManualEntry;

  return {
    cameraAccess,
    hasCamera,
    showsCamera,
    isTorchOn,
    feedback,
    actions: [showsCamera && torchAction, hasCamera && entryAction].filter(Boolean),
    submitCode,
    handleDetection,
  };
}
