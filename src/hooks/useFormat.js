import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatter } from '../utils/dateFormatter';

/** Returns the date formatters of the current language. */
export function useFormat() {
  const { language } = useTranslation().i18n;
  return useMemo(() => createDateFormatter(language), [language]);
}
