import { useState } from 'react';

import { createRoutineForm, type RoutineFormErrors, validateRoutineForm } from '@/engines/routines';
import { createRecordId } from '@/services/randomValues';
import { MAX_ROUTINE_STEP_COUNT, type Routine, type RoutineDraft } from '@/types/routine';

import { useRetryExpiry } from './useRetryExpiry';

/** Holds the editor's draft of `routine`, or of a new routine. */
export function useRoutineForm(routine: Routine | null) {
  const [routineId] = useState(() => routine?.id ?? createRecordId());
  const [initialForm] = useState(() => createRoutineForm(routine ?? { name: '', steps: [] }));
  const [name, setName] = useState(initialForm.name);
  const [stepFields, updateStepFields] = useState(initialForm.stepFields);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  useRetryExpiry({ name, stepFields });

  const { draft, errors } = validateRoutineForm({ name, stepFields });
  // An exceeded limit shows at once. A field that is merely empty shows its error after the first submit.
  const visibleErrors: RoutineFormErrors = {
    name: wasSubmitted || name.trim() !== '' ? errors.name : undefined,
    steps: wasSubmitted || stepFields.length > MAX_ROUTINE_STEP_COUNT ? errors.steps : undefined,
  };

  /** Calls `onValid` with the draft, or shows the errors. */
  function submitForm(onValid: (validDraft: RoutineDraft) => void) {
    setWasSubmitted(true);
    if (draft) onValid(draft);
  }

  const isDirty = JSON.stringify({ name, stepFields }) !== JSON.stringify(initialForm);
  return { routineId, name, setName, stepFields, updateStepFields, errors: visibleErrors, isDirty, submitForm };
}
