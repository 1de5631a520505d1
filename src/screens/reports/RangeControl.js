import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';

export function RangeControl({ presets, value, onChange }) {
  const { t } = useTranslation();
  const options = presets.map((preset) => ({
    value: preset,
    label: t(`reports.presets.${preset}`),
  }));

  return (
    <SegmentedControl
      label={t('reports.dateRange')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
