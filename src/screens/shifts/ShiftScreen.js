import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { List } from '../../components/List';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentShift, useShifts } from '../../hooks/useShifts';
import { CloseShiftSheet } from './CloseShiftSheet';
import { OpenShiftOverview } from './OpenShiftOverview';
import { OpenShiftSheet } from './OpenShiftSheet';
import { ShiftActionButton } from './ShiftActionButton';
import { ShiftRow } from './ShiftRow';

export function ShiftScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const currentQuery = useCurrentShift();
  const historyQuery = useShifts();
  const [isOpening, setIsOpening] = useState(false);
  const [shiftIdToClose, setShiftIdToClose] = useState(null);
  const currentShift = currentQuery.data;
  const isLoaded = currentShift !== undefined;
  const otherShifts = (historyQuery.data ?? []).filter(({ id }) => id !== currentShift?.id);
  const openDetail = ({ id }) => navigation.navigate('ShiftDetail', { shiftId: id });

  const header = (
    <>
      <QueryState query={currentQuery}>
        {(shift) => (shift ? <OpenShiftOverview shift={shift} /> : <NoShiftCard />)}
      </QueryState>
      {otherShifts.length > 0 && <Section title={t('shifts.history')} />}
    </>
  );
  const footer = (
    <ShiftActionButton
      title={t(currentShift ? 'shifts.closeShift' : 'shifts.openShift')}
      onPress={() => (currentShift ? setShiftIdToClose(currentShift.id) : setIsOpening(true))}
    />
  );

  return (
    <Screen title={t('shifts.title')} leading="menu" scroll={false} footer={isLoaded && footer}>
      <List
        data={otherShifts}
        keyExtractor={(shift) => shift.id}
        renderItem={({ item }) => <ShiftRow shift={item} onPress={() => openDetail(item)} />}
        header={header}
        footer={
          isLoaded &&
          isOnline && <ErrorBanner error={historyQuery.error} onRetry={historyQuery.refetch} />
        }
        onRefresh={() => Promise.all([currentQuery.refetch(), historyQuery.refetch()])}
        onEndReached={historyQuery.loadMore}
      />
      {isOpening && <OpenShiftSheet onClose={() => setIsOpening(false)} />}
      {shiftIdToClose !== null && (
        <CloseShiftSheet
          shiftId={shiftIdToClose}
          onShiftClosed={openDetail}
          onClose={() => setShiftIdToClose(null)}
        />
      )}
    </Screen>
  );
}

function NoShiftCard() {
  const { t } = useTranslation();

  return (
    <Card>
      <EmptyState
        icon="cash-outline"
        title={t('shifts.emptyTitle')}
        message={t('shifts.emptyMessage')}
      />
    </Card>
  );
}
