import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { RoutineEditorScreen } from '@/components/routines/RoutineEditorScreen';
import { QueryScreen } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { loadRoutine } from '@/usecases/routines/loadRoutines';

export default function RoutineRoute() {
  const { routineId } = useLocalSearchParams<{ routineId: string }>();
  // Loaded once, so that no reload can replace the editor and lose its draft.
  const query = useTask(useCallback((dependencies) => loadRoutine(dependencies, routineId), [routineId]));
  return (
    <QueryScreen query={query} subject="routine">
      {(routine) => <RoutineEditorScreen key={routine.id} routine={routine} />}
    </QueryScreen>
  );
}
