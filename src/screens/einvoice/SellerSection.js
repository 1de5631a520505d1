import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { BusinessFields } from '../stores/BusinessFields';

/** Shows the fields of `useSellerForm` while the store lacks them. */
export function SellerSection({ form }) {
  const { t } = useTranslation();

  if (!form.isRequired) {
    return null;
  }
  return (
    <Section title={t('einvoice.seller.title')}>
      <Card>
        <Text variant="small" color="textSecondary">
          {t('einvoice.seller.hint')}
        </Text>
        <BusinessFields control={form.control} taxType={form.taxType} />
      </Card>
    </Section>
  );
}
