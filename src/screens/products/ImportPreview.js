import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/SwitchRow';
import { ImportPreviewRow } from './ImportPreviewRow';
import { usePagedList } from './usePagedList';

// Refused rows come first, so that the owner sees them before confirming.
const STATUSES = ['refused', 'new', 'changed'];
const MAX_LISTED_NAME_COUNT = 8;

export function ImportPreview({ draft: { preview, updateStock }, onUpdateStockChange }) {
  const { t } = useTranslation();
  const { counts, rows, stockDifferenceCount } = preview;
  const statuses = STATUSES.filter((status) => counts[status] > 0);
  const [selectedStatus, setSelectedStatus] = useState(statuses[0]);
  const selectedRows = useMemo(
    () => rows.filter(({ status }) => status === selectedStatus),
    [rows, selectedStatus],
  );
  const listProps = usePagedList(selectedRows, selectedStatus);
  const notes = listNotes(preview, t);

  const header = (
    <>
      {notes.length > 0 && <Banner message={notes.join('\n')} />}
      {stockDifferenceCount > 0 && (
        <ListCard>
          <SwitchRow
            title={t('productFiles.updateStock')}
            subtitle={t('productFiles.updateStockHint', { count: stockDifferenceCount })}
            value={updateStock}
            onChange={onUpdateStockChange}
          />
        </ListCard>
      )}
      <ChipRow>
        {statuses.map((status) => (
          <Chip
            key={status}
            label={t(`productFiles.statuses.${status}`, { rowCount: counts[status] })}
            selected={status === selectedStatus}
            onPress={() => setSelectedStatus(status)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <List
      {...listProps}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item }) => <ImportPreviewRow row={item} />}
      header={header}
      empty={<EmptyState icon="checkmark" tone="success" title={t('productFiles.noChanges')} />}
    />
  );
}

function listNotes({ counts, newCategoryNames, ignoredHeaders }, t) {
  function formatNames(names) {
    const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? '…' : '';
    return names.slice(0, MAX_LISTED_NAME_COUNT).join(t('productFiles.listSeparator')) + ellipsis;
  }

  return [
    counts.unchanged > 0 && t('productFiles.unchanged', { count: counts.unchanged }),
    newCategoryNames.length > 0 &&
      t('productFiles.newCategories', { names: formatNames(newCategoryNames) }),
    ignoredHeaders.length > 0 &&
      t('productFiles.ignoredColumns', { names: formatNames(ignoredHeaders) }),
  ].filter(Boolean);
}
