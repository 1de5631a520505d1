import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useCartEvaluation } from '../../hooks/useCart';
import { useFormat } from '../../hooks/useFormat';
import { formatMoney } from '../../utils/formatNumber';

export function SuspendedCartCard({ cart, onResume, onDelete }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { sale, totals } = useCartEvaluation(cart);
  const [isDeleting, setIsDeleting] = useState(false);
  const name = cart.note.trim() || t('checkout.heldSale');
  const total = formatMoney(totals.total);
  const lineTexts = sale.lines.map((line) => `${line.name} × ${line.qty}`);

  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="figureLarge">{total}</Text>
        </Row>
        <Text variant="small" color="textOnFill" numberOfLines={3}>
          {lineTexts.join(t('checkout.listSeparator'))}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDateTime(cart.suspendedAt)}
        </Text>
      </Column>
      <ButtonRow>
        <Button
          compact
          variant="neutral"
          title={t('common.delete')}
          aria-label={t('checkout.deleteNamed', { name })}
          onPress={() => setIsDeleting(true)}
        />
        <Button
          compact
          variant="secondary"
          title={t('checkout.resume')}
          aria-label={t('checkout.resumeNamed', { name })}
          onPress={onResume}
        />
      </ButtonRow>
      <Dialog
        visible={isDeleting}
        destructive
        icon="trash-outline"
        title={t('checkout.deleteHeldTitle', { total })}
        message={t('checkout.clearMessage')}
        confirmLabel={t('checkout.deleteHeld')}
        onConfirm={onDelete}
        onCancel={() => setIsDeleting(false)}
      />
    </Card>
  );
}
