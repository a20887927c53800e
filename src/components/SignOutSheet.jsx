import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useSignOut } from '@/hooks/useAccount';

/** Asks before signing out. `message` says what the user leaves. */
export function SignOutSheet({ isVisible, message, onClose }) {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('signOut.title')}
      message={message}
      confirmLabel={t('signOut.action')}
      onConfirm={signOut.mutate}
      isLoading={signOut.isPending}
      onClose={onClose}
    />
  );
}
