import { isSplittable } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';
import { useImportRanges } from '../../hooks/useRangeImports';
import { RangeSplitSheet } from './RangeSplitSheet';
import { useBranchStores } from './useBranchStores';

/** Lets a chain save the typed `range` in parts. Renders nothing for a single store. */
export function SplitNewRangeButton({ range, sellerForm, onSaved }) {
  const { t } = useTranslation();
  const branchStores = useBranchStores();
  const mutation = useImportRanges();
  const [draft, setDraft] = useState(null);
  const canSplit = Boolean(range) && isSplittable(range);

  function closeSheet() {
    setDraft(null);
    mutation.reset();
  }

  if (branchStores.length === 0) {
    return null;
  }
  return (
    <Column gap="xs">
      <Button
        variant="secondary"
        icon="git-branch-outline"
        title={t('einvoice.split.title')}
        disabled={!canSplit}
        onPress={() => sellerForm.submitSeller((seller) => setDraft({ range, seller }))}
      />
      {!canSplit && (
        <Text variant="small" color="textSecondary" align="center">
          {t('einvoice.split.unavailable')}
        </Text>
      )}
      {draft !== null && !mutation.isSuccess && (
        <RangeSplitSheet
          range={draft.range}
          confirmLabel={t('einvoice.split.save')}
          loading={mutation.isPending}
          error={mutation.error}
          onConfirm={(ranges) =>
            mutation.mutate({ ranges, seller: draft.seller }, { onSuccess: onSaved })
          }
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
