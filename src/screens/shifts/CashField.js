import { FormTextField } from '../../components/FormTextField';

export function CashField(fieldProps) {
  return <FormTextField prefix="$" keyboardType="number-pad" autoFocus {...fieldProps} />;
}
