import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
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
  const { rows, stockDifferenceCount } = preview;
  const rowsByStatus = useMemo(() => groupRowsByStatus(rows), [rows]);
  const [selectedStatus, setSelectedStatus] = useState(Object.keys(rowsByStatus)[0]);
  const listProps = usePagedList(rowsByStatus[selectedStatus] ?? [], selectedStatus);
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
      <FilterChips
        itemsByFilter={rowsByStatus}
        getLabel={(status) => t(`productFiles.statuses.${status}`)}
        value={selectedStatus}
        onChange={setSelectedStatus}
      />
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

function groupRowsByStatus(rows) {
  const groups = STATUSES.map((status) => [status, rows.filter((row) => row.status === status)]);
  return Object.fromEntries(groups.filter(([, groupRows]) => groupRows.length > 0));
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
