import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { CardGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/toastStore';
import { useClient } from '../../../context/ClientContext';
import { useServices } from '../../../context/ServicesContext';
import type { ConversationMessage } from '../../../domain/conversation';
import { useCopyText } from '../../../hooks/useCopyText';

/** Returns the sheet of a long-pressed message, and the function that opens it. */
export function useMessageActions() {
  const { api } = useClient();
  const { haptics } = useServices();
  const copyText = useCopyText();
  // The message stays selected while the sheet closes.
  const [message, setMessage] = useState<ConversationMessage | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const report = useMutation({
    mutationFn: (messageId: string) => api.reportMessage(messageId),
    onSuccess: () => showToast({ message: 'Reported. Thank you.' }),
    onError(_error, messageId): void {
      showToast({
        message: "Couldn't send the report.",
        action: { label: 'Retry', onPress: () => report.mutate(messageId) },
      });
    },
  });

  const selectMessage = useCallback(
    (selected: ConversationMessage) => {
      haptics.trigger('selection');
      setMessage(selected);
      setIsOpen(true);
    },
    [haptics],
  );

  const isReply = message?.role === 'coach';
  const actionsSheet = (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={isReply ? "Coach's reply" : 'Your message'}
    >
      {message && (
        <CardGroup>
          <ListRow
            icon="content-copy"
            title="Copy"
            accessory={null}
            onPress={() => {
              setIsOpen(false);
              copyText(message.text);
            }}
          />
          {isReply && (
            <ListRow
              icon="flag-outline"
              title="Report this reply"
              accessory={null}
              onPress={() => {
                setIsOpen(false);
                report.mutate(message.id);
              }}
            />
          )}
        </CardGroup>
      )}
    </Sheet>
  );

  return { selectMessage, actionsSheet };
}
