import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useSetPrinterCharset } from '../../hooks/usePrinterMutations';
import { CHARSETS } from '../../services/printing/textEncoding';

export function TestPageSection({ charset: selectedCharset, testPage }) {
  const { t } = useTranslation();
  const charsetChange = useSetPrinterCharset();

  return (
    <Section title={t('printer.testPage.title')}>
      <Text variant="small" color="textSecondary">
        {t('printer.testPage.question')}
      </Text>
      <ListCard>
        {CHARSETS.map((charset, index) => (
          <ChoiceRow
            key={charset}
            title={t('printer.testPage.line', { lineNumber: index + 1 })}
            subtitle={t(`printer.testPage.charsets.${charset}`)}
            selected={charset === selectedCharset}
            onPress={() => charsetChange.mutate(charset)}
          />
        ))}
      </ListCard>
      <ErrorBanner error={testPage.error ?? charsetChange.error} />
      <Button
        variant="secondary"
        icon="print-outline"
        title={t('printer.testPage.print')}
        loading={testPage.isPending}
        onPress={() => testPage.mutate()}
      />
    </Section>
  );
}
