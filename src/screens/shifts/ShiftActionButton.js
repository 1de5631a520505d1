import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FooterHint } from '../../components/FooterHint';
import { useIsOnline } from '../../hooks/useIsOnline';

/** The footer button that opens or closes a shift, which needs the server. */
export function ShiftActionButton({ title, onPress }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && <FooterHint text={t('shifts.needsConnection')} />}
      <Button title={title} disabled={!isOnline} onPress={onPress} />
    </>
  );
}
