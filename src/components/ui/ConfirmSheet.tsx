import { Button } from './Button';
import { Column } from './Flex';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmPromptProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

interface ConfirmSheetProps extends ConfirmPromptProps {
  visible: boolean;
  title: string;
}

export function ConfirmSheet({ visible, title, ...promptProps }: ConfirmSheetProps) {
  return (
    <Sheet visible={visible} title={title} onClose={promptProps.onCancel}>
      <ConfirmPrompt {...promptProps} />
    </Sheet>
  );
}

/** The content of a `ConfirmSheet`, for a question inside a sheet that is already open. */
export function ConfirmPrompt(props: ConfirmPromptProps) {
  const { message, confirmLabel, cancelLabel = 'Cancel', destructive, onConfirm, onCancel } = props;
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      <Column>
        <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={onConfirm} />
        <Button label={cancelLabel} variant={destructive ? 'primary' : 'secondary'} onPress={onCancel} />
      </Column>
    </>
  );
}
