import { useState } from 'react';

import { formatRelativeDate } from '@/components/progress/formatProgress';
import { Button, ConfirmPrompt, Row, Sheet, Text, TextField } from '@/components/ui';
import { toDisplayWeight } from '@/engines/weight';
import { useSettings, useToday } from '@/hooks/useAppData';
import { useRunAction } from '@/hooks/useRunAction';
import { useWeightForm } from '@/hooks/useWeightForm';
import { SPACING } from '@/theme';
import type { WeightEntry } from '@/types/weight';
import { removeWeight } from '@/usecases/weight/removeWeight';

import { DateField } from './DateField';
import { formatWeight, formatWeightNumber } from './formatWeight';
import { UnitChips } from './UnitChips';

interface WeightSheetProps {
  /** The entry to edit, or null to add one. */
  entry: WeightEntry | null;
  onClose(): void;
}

/** Mount it to open it. Its questions replace the form inside one `Sheet`, because iOS shows one modal at a time. */
export function WeightSheet({ entry, onClose }: WeightSheetProps) {
  const { units } = useSettings();
  const today = useToday();
  const runAction = useRunAction();
  const form = useWeightForm(entry, onClose);
  const [question, setQuestion] = useState<'discard' | 'delete' | null>(null);
  const showForm = () => setQuestion(null);

  function renderQuestion(title: string, message: string, confirmLabel: string, onConfirm: () => void) {
    return (
      <Sheet visible title={title} onClose={showForm}>
        <ConfirmPrompt
          message={message}
          confirmLabel={confirmLabel}
          cancelLabel="Keep editing"
          destructive
          onConfirm={onConfirm}
          onCancel={showForm}
        />
      </Sheet>
    );
  }

  if (question === 'discard') {
    return renderQuestion('Leave without saving?', 'What you entered hasn’t been saved.', 'Discard', onClose);
  }
  if (question === 'delete' && entry) {
    const message = `${formatWeight(entry.valueKg, units)} · ${formatRelativeDate(entry.date, today)}`;
    return renderQuestion('Delete this entry?', message, 'Delete', () =>
      runAction(async (dependencies) => {
        await removeWeight(dependencies, entry.id);
        onClose();
      }),
    );
  }

  const storedText = entry ? formatWeightNumber(toDisplayWeight(entry.valueKg, units)) : '';
  return (
    <Sheet
      visible
      title={entry ? 'Edit weight' : 'Add weight'}
      onClose={form.hasUnsavedChanges ? () => setQuestion('discard') : onClose}
      footer={<Button label={form.replacedEntry ? 'Replace entry' : 'Save'} onPress={form.submitForm} />}
    >
      <TextField
        label="Weight"
        value={form.typedText ?? storedText}
        error={form.weightError}
        inputMode="decimal"
        autoFocus={!entry}
        autoComplete="off"
        onChangeText={form.changeText}
        onSubmitEditing={form.submitForm}
        trailing={
          <Row style={{ padding: SPACING.xs }}>
            <UnitChips />
          </Row>
        }
      />
      <DateField date={form.date} error={form.dateError} onChange={form.changeDate} />
      <Text variant="small" color="textSecondary">
        {form.replacedEntry
          ? `That day already has an entry of ${formatWeight(form.replacedEntry.valueKg, units)}. This one replaces it.`
          : 'Your weight stays on this device and is never shared.'}
      </Text>
      {entry && <Button label="Delete entry" variant="danger" compact onPress={() => setQuestion('delete')} />}
    </Sheet>
  );
}
