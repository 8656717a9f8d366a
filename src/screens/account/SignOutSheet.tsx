import { useMutation } from '@tanstack/react-query';
import { signOut } from '../../auth/accountActions';
import { Banner } from '../../components/Banner';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import type { SheetProps } from '../../components/Sheet';
import { useClient } from '../../context/ClientContext';
import { isUserChange } from '../../domain/rejection';
import { normalizeText } from '../../domain/text';
import { useLocalState } from '../../hooks/useLocalState';
import type { LocalState } from '../../storage/localDatabase';
import { listMessageDrafts } from '../../storage/messageDrafts';
import { formatCount } from '../../utils/formatting';
import { describeError } from './errorMessages';

type SignOutSheetProps = Omit<SheetProps, 'children'> & {
  confirmLabel: string;
};

/** Names what exists only on this device, such as "2 unsynced changes and 1 unsent draft". */
function describeUnsavedWork({
  outbox,
  rejections,
  values,
}: LocalState): string {
  const changes = outbox.filter(isUserChange);
  const drafts = listMessageDrafts(values).filter(({ text }) =>
    normalizeText(text),
  );
  return Object.entries({
    'unsynced change': changes.length + rejections.length,
    'unsent draft': drafts.length,
  })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');
}

/** Confirms the removal of the user's data from the device, and names what would be lost. */
export function SignOutSheet({
  confirmLabel,
  ...sheetProps
}: SignOutSheetProps) {
  const client = useClient();
  const unsavedWork = useLocalState(describeUnsavedWork);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => signOut(client),
  });
  return (
    <ConfirmationSheet
      {...sheetProps}
      confirmLabel={isPending ? 'Clearing this phone…' : confirmLabel}
      isDestructive
      onConfirm={() => isPending || mutate()}
    >
      {unsavedWork ? (
        <Banner message={`${unsavedWork} on this phone will be lost.`} />
      ) : null}
      {error && <Banner tone="error" message={describeError(error)} />}
    </ConfirmationSheet>
  );
}
