import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

export function AddProductButtons({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ButtonRow>
      <Button
        compact
        variant="secondary"
        icon="barcode-outline"
        title={t('common.scan')}
        onPress={() => navigation.navigate('StockScanner', { kind })}
      />
      <Button
        compact
        variant="secondary"
        icon="grid-outline"
        title={t('checkout.pickProducts')}
        onPress={() => navigation.navigate('StockPicker', { kind })}
      />
    </ButtonRow>
  );
}
