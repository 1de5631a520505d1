import { addPeriods, getPeriod } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useClockValue } from '../../hooks/useClockValue';
import { useNumberRanges } from '../../hooks/useNumberRanges';
import { useQueueEntries } from '../../hooks/useQueue';
import { useUploadStatus } from '../../hooks/useUploads';
import { sizes } from '../../styles/tokens';
import { EndedPeriods } from './EndedPeriods';
import { OpenPeriodSection } from './OpenPeriodSection';
import { PhonesAndPrintingSection } from './PhonesAndPrintingSection';
import { applyQueuedInvoices, groupRangesByPeriod } from './rangeDisplay';
import { SellerApprovalBanner } from './SellerApprovalBanner';
import { UploadDelayBanner } from './UploadDelayBanner';
import { UploadsSection } from './UploadsSection';

export function EInvoiceScreen({ navigation }) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < sizes.regularScreenWidth;
  const store = useActiveStore();
  const currentPeriod = useClockValue(getPeriod);
  const uploadStatus = useUploadStatus();
  const rangesQuery = useNumberRanges();
  const queuedInvoices = useQueueEntries().map((entry) => entry.invoice);
  const ranges = applyQueuedInvoices(rangesQuery.data ?? [], queuedInvoices);
  const groups = groupRangesByPeriod(ranges, [currentPeriod, addPeriods(currentPeriod, 1)]);
  const openGroups = groups.filter((group) => group.period >= currentPeriod);
  const endedGroups = groups.filter((group) => group.period < currentPeriod).reverse();
  const refreshScreen = () => Promise.all([uploadStatus.query.refetch(), rangesQuery.refetch()]);

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : 'document-outline'}
        title={t('einvoice.importFile')}
        onPress={() => navigation.navigate('RangeImport')}
      />
      <Button
        icon="add"
        title={t('einvoice.addNumbers')}
        onPress={() => navigation.navigate('NumberRangeForm')}
      />
    </ButtonRow>
  );

  return (
    <Screen
      leading="menu"
      title={t('menu.EInvoice')}
      subtitle={store.name}
      footer={footer}
      onRefresh={refreshScreen}
    >
      <SellerApprovalBanner />
      <UploadsSection status={uploadStatus} />
      <QueryState query={{ ...rangesQuery, refetch: refreshScreen }}>
        {() => (
          <>
            <UploadDelayBanner status={uploadStatus} />
            {openGroups.map((group) => (
              <OpenPeriodSection key={group.period} currentPeriod={currentPeriod} {...group} />
            ))}
          </>
        )}
      </QueryState>
      <PhonesAndPrintingSection />
      {endedGroups.length > 0 && (
        <EndedPeriods groups={endedGroups} currentPeriod={currentPeriod} />
      )}
    </Screen>
  );
}
