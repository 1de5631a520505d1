import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useErrorMessage } from '../i18n/useErrorMessage';

const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 5000;

function showToast(type, text, detail) {
  const visibilityTime = type === 'error' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
  Toast.show({ type, text1: text, text2: detail, visibilityTime });
  AccessibilityInfo.announceForAccessibility([text, detail].filter(Boolean).join('. '));
}

export function useToast() {
  const getErrorMessage = useErrorMessage();

  return useMemo(
    () => ({
      showSuccess: (text, detail) => showToast('success', text, detail),
      showInfo: (text, detail) => showToast('info', text, detail),
      showWarning: (text, detail) => showToast('warning', text, detail),
      showError: (error) => showToast('error', getErrorMessage(error)),
    }),
    [getErrorMessage],
  );
}
