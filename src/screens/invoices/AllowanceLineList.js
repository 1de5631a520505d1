import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { AllowanceLineEditor } from './AllowanceLineEditor';

// Paged rather than virtualized, because recycling a row would take the focus from its field.
const PAGE_SIZE = 25;

export function AllowanceLineList({ control, lines, onSelectAll }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      <Column gap="none">
        <Row wrap gap="none" justify="space-between">
          <Text role="heading" variant="heading">
            {t('allowances.items')}
          </Text>
          <TextButton title={t('allowances.returnAll')} onPress={onSelectAll} />
        </Row>
        <Text variant="small" color="textSecondary">
          {t('allowances.priceReductionHint')}
        </Text>
      </Column>
      {lines.slice(0, visibleCount).map((line, index) => (
        <AllowanceLineEditor key={line.id} control={control} index={index} line={line} />
      ))}
      {lines.length > visibleCount && (
        <Button
          compact
          variant="neutral"
          title={t('allowances.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
