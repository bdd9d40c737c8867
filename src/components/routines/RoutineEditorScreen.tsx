import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  ConfirmSheet,
  ErrorText,
  IconButton,
  Row,
  Screen,
  ScreenTitle,
  Text,
  TextField,
  TopBar,
} from '@/components/ui';
import { listValidSteps } from '@/engines/routines';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRoutineForm } from '@/hooks/useRoutineForm';
import { useShowNotice } from '@/hooks/useShowNotice';
import { SPACING } from '@/theme';
import type { Routine, RoutineDraft } from '@/types/routine';
import { removeRoutine, saveRoutineCopy, saveRoutineDraft } from '@/usecases/routines/editRoutines';

import { describeRoutineLength } from './describeRoutineLength';
import { MovementPickerSheet } from './MovementPickerSheet';
import { StepFieldList } from './StepFieldList';

/** `routine` is null for a new one. */
export function RoutineEditorScreen({ routine }: { routine: Routine | null }) {
  const { routineId, name, setName, stepFields, updateStepFields, errors, isDirty, submitForm } =
    useRoutineForm(routine);
  const leaveGuard = useLeaveGuard(isDirty);
  const { runAction } = useBusyAction();
  const showNotice = useShowNotice();
  const [sheetName, setSheetName] = useState<'picker' | 'delete' | null>(null);
  const closeSheet = () => setSheetName(null);

  function saveDraft(draft: RoutineDraft) {
    runAction(async (dependencies) => {
      if (isDirty) await saveRoutineDraft(dependencies, routineId, draft);
      leaveGuard.leaveScreen();
    });
  }

  function saveCopy(draft: RoutineDraft) {
    runAction(async (dependencies) => {
      const copyName = await saveRoutineCopy(dependencies, draft);
      showNotice(`“${copyName}” is in your routines.`);
    });
  }

  function deleteRoutine() {
    closeSheet();
    runAction(async (dependencies) => {
      await removeRoutine(dependencies, routineId);
      leaveGuard.leaveScreen();
    });
  }

  const savedRoutineActions = routine && (
    <>
      <IconButton icon="content-copy" label="Duplicate routine" onPress={() => submitForm(saveCopy)} />
      <IconButton
        icon="trash-can-outline"
        label="Delete routine"
        color="danger"
        onPress={() => setSheetName('delete')}
      />
    </>
  );

  return (
    <Screen
      scrollable={false}
      header={<TopBar actions={savedRoutineActions} />}
      footer={
        <>
          <ErrorText message={errors.steps ?? (errors.name && 'Check the name at the top.')} />
          <Button label="Save" onPress={() => submitForm(saveDraft)} />
        </>
      }
    >
      <StepFieldList
        stepFields={stepFields}
        onUpdate={updateStepFields}
        header={
          <Column gap="md" style={styles.listHeader}>
            <ScreenTitle title={routine ? 'Edit routine' : 'New routine'} />
            <TextField
              label="Name"
              placeholder="Evening wind-down"
              value={name}
              onChangeText={setName}
              error={errors.name}
            />
            <Row wrap justify="space-between" gap="xs">
              <Text variant="smallStrong">{describeRoutineLength(listValidSteps(stepFields), stepFields.length)}</Text>
              <Text variant="small" color="textSecondary">
                with time to get ready
              </Text>
            </Row>
          </Column>
        }
        footer={<Button label="Add movements" icon="plus" variant="secondary" onPress={() => setSheetName('picker')} />}
      />
      {sheetName === 'picker' && (
        <MovementPickerSheet
          stepFields={stepFields}
          errorMessage={errors.steps}
          onUpdate={updateStepFields}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        visible={sheetName === 'delete'}
        title="Delete this routine?"
        message="The sessions you did with it stay in your history."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        destructive
        onConfirm={deleteRoutine}
        onCancel={closeSheet}
      />
      <ConfirmSheet
        visible={leaveGuard.isConfirming && sheetName === null}
        title="Discard your changes?"
        message="This routine has changes that aren’t saved yet."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        destructive
        onConfirm={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingVertical: SPACING.sm },
});
