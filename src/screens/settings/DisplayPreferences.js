import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SegmentedField } from '../../components/SegmentedField';
import { usePreferences } from '../../hooks/usePreferences';

const LANGUAGES = ['zh-TW', 'en'];
const APPEARANCES = ['system', 'light', 'dark'];

export function DisplayPreferences() {
  const { t } = useTranslation();
  const { language, appearance, setLanguage, setAppearance } = usePreferences();

  return (
    <Card>
      <SegmentedField
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({
          value,
          label: t('settings.languageName', { lng: value }),
        }))}
        value={language}
        onChange={setLanguage}
      />
      <SegmentedField
        label={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
      />
    </Card>
  );
}
