import { RoutineEditorScreen } from '@/components/routines/RoutineEditorScreen';

export default function NewRoutineRoute() {
  return <RoutineEditorScreen routine={null} />;
}
