import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { HeroAmount } from '../../components/HeroAmount';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { describeShiftStatus, formatShiftTimes } from './describeShift';

/** Its main figure is the opening float while the shift is open, and the difference afterwards. */
export function ShiftSummaryCard({ shift, children }) {
  const { t } = useTranslation();
  const formatter = useFormat();

  return (
    <Card>
      <Row justify="space-between" gap="xs" wrap>
        <Badge {...describeShiftStatus(t, shift)} />
        <Text variant="small" color="textSecondary">
          {formatShiftTimes(formatter, shift)}
        </Text>
      </Row>
      <HeroAmount
        label={t(shift.report ? 'shifts.difference' : 'shifts.openingFloat')}
        amount={shift.report?.difference ?? shift.openingFloat}
        caption={`${shift.userName} · ${shift.deviceName}`}
      />
      {children}
    </Card>
  );
}
