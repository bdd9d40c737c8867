import { Button } from './Button';
import { Column } from './Flex';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { visible, title, message, confirmLabel, cancelLabel = 'Cancel', destructive, onConfirm, onCancel } = props;
  return (
    <Sheet visible={visible} title={title} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      <Column>
        <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={onConfirm} />
        <Button label={cancelLabel} variant={destructive ? 'primary' : 'secondary'} onPress={onCancel} />
      </Column>
    </Sheet>
  );
}
