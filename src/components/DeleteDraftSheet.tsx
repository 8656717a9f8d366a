import { useClient } from '../context/ClientContext';
import { useDispatch } from '../hooks/useDispatch';
import { ConfirmationSheet } from './ConfirmationSheet';

type DeleteDraftSheetProps = {
  /** The sheet is open while this is not null. */
  decisionId: string | null;
  onClose(): void;
  onDeleted?(): void;
};

export function DeleteDraftSheet({
  decisionId,
  onClose,
  onDeleted,
}: DeleteDraftSheetProps) {
  const { database } = useClient();
  const dispatch = useDispatch();

  async function deleteDraft(id: string) {
    onClose();
    if (await dispatch({ type: 'deleteDecision', decisionId: id })) {
      const keys = [...database.get().values.keys()].filter(key =>
        key.endsWith(`/${id}`),
      );
      await Promise.allSettled(
        keys.map(key => database.setValue(key, undefined)),
      );
      onDeleted?.();
    }
  }

  return (
    <ConfirmationSheet
      isOpen={decisionId !== null}
      onClose={onClose}
      title="Delete this draft?"
      description="Everything you wrote in it is deleted for good. If it used a free decision, that isn't returned."
      confirmLabel="Delete draft"
      isDestructive
      onConfirm={() => decisionId && deleteDraft(decisionId)}
    />
  );
}
