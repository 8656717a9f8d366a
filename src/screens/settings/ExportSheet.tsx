import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useExport } from '../../hooks/useExport';
import { useIsFirstPullPending } from '../../hooks/useIsFirstPullPending';

const OPTIONS = [
  {
    format: 'markdown',
    icon: 'text-box-outline',
    title: 'Markdown journal',
    subtitle: 'To read, or keep in your notes',
  },
  {
    format: 'json',
    icon: 'code-json',
    title: 'JSON',
    subtitle: 'Every field, for other tools',
  },
] as const;

type ExportSheetProps = { isOpen: boolean; onClose(): void };

export function ExportSheet({ isOpen, onClose }: ExportSheetProps) {
  const isIncomplete = useIsFirstPullPending();
  const { mutate, reset, isPending, isError, variables } = useExport();

  function closeSheet() {
    reset();
    onClose();
  }

  return (
    <Sheet
      title="Export my data"
      description="One file with your decisions, tasks, outcomes, conversations and unsent messages. Anyone you send it to can read it."
      isOpen={isOpen}
      onClose={closeSheet}
    >
      {isIncomplete && (
        <Banner message="Your record is still downloading. The file will have only what has arrived." />
      )}
      {isError && (
        <Banner
          tone="error"
          message="Couldn't export. Check that your phone has free space, then try again."
        />
      )}
      <CardGroup>
        {OPTIONS.map(({ format, subtitle, ...option }) => {
          const isBusy = isPending && variables === format;
          return (
            <ListRow
              key={format}
              {...option}
              subtitle={isBusy ? 'Preparing…' : subtitle}
              aria-busy={isBusy}
              disabled={isPending}
              onPress={() => mutate(format, { onSuccess: closeSheet })}
            />
          );
        })}
      </CardGroup>
      <Button label="Cancel" variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
}
