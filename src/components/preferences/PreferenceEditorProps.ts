import type { Preferences } from '@/types/profile';

export interface PreferenceEditorProps {
  preferences: Preferences;
  onChange(changes: Partial<Preferences>): void;
}
