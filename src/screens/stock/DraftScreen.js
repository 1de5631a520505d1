import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useCatalogQuery } from '../../hooks/useCatalog';

/** The frame of an unposted document. It waits for the draft and the catalog, and can discard. */
export function DraftScreen({ draft, footer, children, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalogQuery = useCatalogQuery();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const discardAction = {
    icon: 'trash-outline',
    label: t('stock.discardDraft'),
    onPress: () => setIsDiscarding(true),
  };

  function discardDraft() {
    setIsDiscarding(false);
    draft.discardDraft();
    navigation.goBack();
  }

  return (
    <Screen
      scroll={false}
      actions={draft.id ? [discardAction] : []}
      footer={
        draft.isLoaded && (
          <>
            {draft.hasStorageError && <Banner tone="error" message={t('stock.draftNotSaved')} />}
            {footer}
          </>
        )
      }
      {...screenProps}
    >
      <QueryState query={catalogQuery}>
        {() => (draft.isLoaded ? children : <SkeletonRows />)}
      </QueryState>
      <Dialog
        visible={isDiscarding}
        destructive
        icon="trash-outline"
        title={t(`stock.discardTitles.${draft.kind}`)}
        message={t('stock.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={discardDraft}
        onCancel={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}
