import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { InvoiceLookupResults } from './InvoiceLookupResults';
import { InvoiceScannerSheet } from './InvoiceScannerSheet';

const MAX_SEARCH_LENGTH = 64;

export function InvoiceLookupScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const search = useDebouncedValue(searchText.trim());

  function openInvoice(invoice) {
    navigation.navigate('InvoiceDetail', { invoiceId: invoice.id });
  }

  const scanButton = (
    <Button icon="scan-outline" title={t('lookup.scan')} onPress={() => setIsScanning(true)} />
  );

  return (
    <Screen title={t('lookup.title')} leading="menu" scroll={false} footer={scanButton}>
      <View style={styles.search}>
        <SearchField
          autoCorrect={false}
          maxLength={MAX_SEARCH_LENGTH}
          placeholder={t('lookup.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <InvoiceLookupResults search={search} onPressInvoice={openInvoice} />
      <InvoiceScannerSheet
        visible={isScanning}
        onInvoice={openInvoice}
        onSearch={setSearchText}
        onClose={() => setIsScanning(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  search: { paddingTop: theme.spacing.lg, paddingHorizontal: theme.spacing.xl },
}));
