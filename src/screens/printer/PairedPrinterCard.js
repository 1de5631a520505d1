import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconCircle } from '../../components/IconCircle';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { usePrinter } from '../../hooks/usePrinter';
import { useReconnectPrinter } from '../../hooks/usePrinterMutations';

const TONES_BY_STATE = { connected: 'success', connecting: 'info', disconnected: 'warning' };

export function PairedPrinterCard({ onForget }) {
  const { t } = useTranslation();
  const { pairedPrinter, connectionState } = usePrinter();
  const { mutate: reconnectPrinter, error } = useReconnectPrinter();

  useEffect(() => reconnectPrinter(), [reconnectPrinter]);

  return (
    <Card>
      <Row>
        <IconCircle icon="print-outline" />
        <Column flex gap="xs" align="flex-start">
          <Text variant="bodyStrong" numberOfLines={2}>
            {pairedPrinter.name}
          </Text>
          <Badge
            aria-live="polite"
            tone={TONES_BY_STATE[connectionState]}
            label={t(`printer.connectionStates.${connectionState}`)}
          />
        </Column>
        <TextButton title={t('printer.forget.action')} color="error" onPress={onForget} />
      </Row>
      {connectionState === 'disconnected' && (
        <>
          <ErrorBanner error={error} />
          <Button
            variant="secondary"
            title={t('printer.reconnect')}
            onPress={() => reconnectPrinter()}
          />
        </>
      )}
    </Card>
  );
}
