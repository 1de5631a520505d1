import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { usePreferences } from '../../hooks/usePreferences';

const LANGUAGES = ['zh-TW', 'en'];
const APPEARANCES = ['system', 'light', 'dark'];

export function DisplayPreferences() {
  const { t } = useTranslation();
  const { language, appearance, setLanguage, setAppearance } = usePreferences();

  return (
    <Card>
      <PreferenceControl
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({
          value,
          label: t('settings.languageName', { lng: value }),
        }))}
        value={language}
        onChange={setLanguage}
      />
      <PreferenceControl
        label={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
      />
    </Card>
  );
}

function PreferenceControl({ label, ...controlProps }) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <SegmentedControl label={label} {...controlProps} />
    </Column>
  );
}
