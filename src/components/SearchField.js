import { useTranslation } from 'react-i18next';
import { sizes } from '../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { TextField } from './TextField';

export function SearchField({ value, onChangeText, placeholder, onScan, ...fieldProps }) {
  const { t } = useTranslation();

  const buttons = (
    <Row gap="none">
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={sizes.icon}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {Boolean(onScan) && (
        <IconButton icon="scan-outline" color="accent" label={t('common.scan')} onPress={onScan} />
      )}
    </Row>
  );

  return (
    <TextField
      aria-label={placeholder}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search-outline" color="textSecondary" />}
      trailing={buttons}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      {...fieldProps}
    />
  );
}
