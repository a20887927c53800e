import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/ui';

/** Explains what a connection is, and leads to creating the first one. */
export function NoConnectionView() {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  return (
    <EmptyView
      icon="git-network-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('empty.action')}
      onAction={() => navigation.navigate('NewConnection')}
    />
  );
}
