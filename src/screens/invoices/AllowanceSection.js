import { getAllowableAmount, getAllowanceTotal } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { formatMoney } from '../../utils/formatNumber';
import { AllowanceCard } from './AllowanceCard';
import { VoidAllowanceDialog } from './VoidAllowanceDialog';

export function AllowanceSection({ invoice, printing }) {
  const { t } = useTranslation();
  const [allowanceToVoid, setAllowanceToVoid] = useState(null);

  return (
    <Section title={t('allowances.sectionTitle')}>
      {invoice.status === 'issued' && (
        <Card gap="xs">
          <ValueRow
            label={t('allowances.refunded')}
            value={formatMoney(getAllowanceTotal(invoice))}
          />
          <ValueRow
            label={t('allowances.remaining')}
            value={formatMoney(getAllowableAmount(invoice))}
          />
        </Card>
      )}
      {invoice.allowances.map((allowance) => (
        <AllowanceCard
          key={allowance.id}
          allowance={allowance}
          onPrint={() => printing.printAllowance(allowance, invoice)}
          onVoid={() => setAllowanceToVoid(allowance)}
        />
      ))}
      {Boolean(allowanceToVoid) && (
        <VoidAllowanceDialog
          invoice={invoice}
          allowance={allowanceToVoid}
          onClose={() => setAllowanceToVoid(null)}
        />
      )}
    </Section>
  );
}
