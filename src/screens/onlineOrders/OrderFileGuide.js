import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useShareOrderTemplate } from '../../hooks/useOnlineOrders';
import { useToast } from '../../hooks/useToast';
import { sizes } from '../../styles/tokens';

export function OrderFileGuide() {
  const { t } = useTranslation();
  const toast = useToast();
  const template = useShareOrderTemplate({ onError: toast.showError });
  const downloadIcon = <Icon name="download-outline" color="accent" size={sizes.iconLarge} />;

  return (
    <ListCard>
      <ListRow
        icon="bag-handle-outline"
        title={t('onlineOrders.guide.shopee')}
        subtitle={t('onlineOrders.guide.shopeeHint')}
      />
      <ListRow
        icon="grid-outline"
        title={t('onlineOrders.guide.template')}
        subtitle={t('onlineOrders.guide.templateHint')}
        trailing={template.isPending ? <Spinner /> : downloadIcon}
        disabled={template.isPending}
        onPress={() => template.mutate(t('onlineOrders.guide.templateFileName'))}
      />
    </ListCard>
  );
}
