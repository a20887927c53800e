/** Bottom sheets for forms and confirmations. */
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDisclosure } from '@/hooks/useDisclosure';

import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

/** Asks before an action. The caller closes it after `onConfirm`. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  isLoading = false,
  children,
  ...frameProps
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
        isLoading={isLoading}
      />
      <Button variant="outline" label={cancelLabel ?? t('actions.cancel')} onPress={onClose} />
    </>
  );
  return (
    <SheetFrame onClose={onClose} footer={footer} {...frameProps}>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      {children}
    </SheetFrame>
  );
}

function DiscardSheet({ onConfirm, onClose }) {
  const { t } = useTranslation();

  function discardChanges() {
    onClose();
    onConfirm();
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onClose={onClose}
    />
  );
}

/** A sheet with a title, scrolling content and a pinned `footer`. With `isDirty`, it asks before closing. */
export function BottomSheet({ onClose, isDirty = false, children, ...frameProps }) {
  const discardSheet = useDisclosure();
  return (
    <SheetFrame onClose={isDirty ? discardSheet.open : onClose} {...frameProps}>
      {children}
      {discardSheet.isOpen && <DiscardSheet onConfirm={onClose} onClose={discardSheet.close} />}
    </SheetFrame>
  );
}

/** Asks before the user leaves a screen whose `form` has unsaved edits. */
export function DiscardGuard({ form }) {
  const guard = useDiscardGuard(form);
  return guard.isAsking ? <DiscardSheet onConfirm={guard.leaveScreen} onClose={guard.cancelLeaving} /> : null;
}
