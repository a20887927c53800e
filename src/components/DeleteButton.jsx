import { Button, ConfirmSheet } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';

/**
 * A red link that runs `mutation` after a confirmation.
 * @param {{ texts: { action: string, title: string, message: string, confirm: string },
 *   mutation: import('@tanstack/react-query').UseMutationResult, onDeleted?: () => void }} props
 */
export function DeleteButton({ texts, mutation, onDeleted }) {
  const sheet = useDisclosure();

  function handleSuccess() {
    sheet.close();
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
