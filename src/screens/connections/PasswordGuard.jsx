import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

/** While `isActive`, asks before the user leaves the only screen that shows a connection's password. */
export function PasswordGuard({ isActive }) {
  const { t } = useTranslation('connections');
  const guard = useLeaveGuard(isActive);
  if (!guard.isAsking) return null;
  return (
    <ConfirmSheet
      isVisible
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.cancel')}
      onConfirm={guard.leaveScreen}
      onClose={guard.cancelLeaving}
    />
  );
}
