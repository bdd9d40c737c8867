import type { Settings } from '@/types/settings';
import { updateSettings } from '@/usecases/settings/updateSettings';

import { useRunAction } from './useRunAction';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const runAction = useRunAction();
  return (changes) => runAction((dependencies) => updateSettings(dependencies, changes));
}
