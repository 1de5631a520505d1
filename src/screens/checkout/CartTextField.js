import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { useCartActions } from '../../hooks/useCart';

const MAX_FIELD_LENGTH = 40;

/** A `TextField` bound to `cart[name]`, so that typed text is saved with the cart. */
export function CartTextField({ cart, name, errorCodes = {}, ...fieldProps }) {
  const { t } = useTranslation();
  const { setFields } = useCartActions();

  return (
    <TextField
      value={cart[name]}
      error={errorCodes[name] && t(`errors.${errorCodes[name]}`)}
      maxLength={MAX_FIELD_LENGTH}
      onChangeText={(text) => setFields({ [name]: text })}
      {...fieldProps}
    />
  );
}
