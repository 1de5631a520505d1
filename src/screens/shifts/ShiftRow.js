import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { describeShiftStatus, formatShiftTimes } from './describeShift';

export function ShiftRow({ shift, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormat();

  return (
    <ListRow
      title={shift.userName}
      subtitle={formatShiftTimes(formatter, shift)}
      trailing={<Badge {...describeShiftStatus(t, shift)} />}
      onPress={onPress}
    />
  );
}
