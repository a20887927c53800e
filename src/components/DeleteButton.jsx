import { Button, ConfirmSheet } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';

/**
 * A red link that runs `mutation` after a confirmation. The unsaved edits of `form` go with the deleted record.
 * @param {{ texts: { action: string, title: string, message: string, confirm: string },
 *   mutation: import('@tanstack/react-query').UseMutationResult, form?: object, onDeleted?: () => void }} props
 */
export function DeleteButton({ texts, mutation, form, onDeleted }) {
  const sheet = useDisclosure();

  function handleSuccess() {
    sheet.close();
    form?.reset();
    onDeleted?.();
  }

  return (
    <>
      <Button variant="dangerLink" label={texts.action} onPress={sheet.open} />
      <ConfirmSheet
        isDestructive
        isVisible={sheet.isOpen}
        title={texts.title}
        message={texts.message}
        confirmLabel={texts.confirm}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
        isLoading={mutation.isPending}
        onClose={sheet.close}
      />
    </>
  );
}
