import { moveRangeEnd, moveRangeStart } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/useFormat';

export function CustomRangeCard({ range, today, onChange }) {
  const { t } = useTranslation();

  return (
    <ListCard>
      <DayRow
        label={t('reports.from')}
        day={range.from}
        maximumDay={today}
        onChange={(day) => onChange(moveRangeStart(range, day))}
      />
      <DayRow
        label={t('reports.to')}
        day={range.to}
        maximumDay={today}
        onChange={(day) => onChange(moveRangeEnd(range, day))}
      />
    </ListCard>
  );
}

function DayRow({ label, day, ...pickerProps }) {
  const { i18n } = useTranslation();
  const { theme } = useUnistyles();
  const { DayPicker } = useServices().datePicker;
  const date = useFormat().formatDate(day);

  return (
    <Row justify="space-between" wrap style={styles.row}>
      <Text variant="bodyStrong">{label}</Text>
      <DayPicker
        label={label}
        day={day}
        language={i18n.language}
        isDark={theme.isDark}
        renderButton={(openDialog) => (
          <Button
            compact
            variant="secondary"
            icon="calendar-outline"
            title={date}
            aria-label={`${label} ${date}`}
            onPress={openDialog}
          />
        )}
        {...pickerProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { padding: theme.spacing.sm, paddingLeft: theme.spacing.lg },
}));
