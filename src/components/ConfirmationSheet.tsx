import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

type ConfirmationSheetProps = SheetProps & {
  confirmLabel: string;
  onConfirm(): void;
  isDestructive?: boolean;
};

export function ConfirmationSheet({
  confirmLabel,
  onConfirm,
  isDestructive,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
      />
      <Button label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
