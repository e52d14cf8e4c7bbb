import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

import { StampIllustration } from './StampIllustration';

/** An empty state whose next step is the Shop tab. */
export function BrowseShopState({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<StampIllustration />}
      title={title}
      message={message}
      action={{
        label: t('shop.browse'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Shop' }, { pop: true }),
      }}
    />
  );
}
