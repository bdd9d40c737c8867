import type { ComponentType } from 'react';

import { CautionsEditor } from './CautionsEditor';
import { DaysEditor } from './DaysEditor';
import { GoalsEditor } from './GoalsEditor';
import { LevelEditor } from './LevelEditor';
import { MinutesEditor } from './MinutesEditor';
import type { PreferenceEditorProps } from './PreferenceEditorProps';
import { StylesEditor } from './StylesEditor';

export type QuestionId = 'goals' | 'minutes' | 'days' | 'styles' | 'level' | 'cautions';

export interface Question {
  id: QuestionId;
  title: string;
  subtitle: string;
  Editor: ComponentType<PreferenceEditorProps>;
}

/** In the order of onboarding. Settings edits one of them at `/settings/plan/<id>`. */
export const QUESTIONS: Question[] = [
  { id: 'goals', title: 'What are your goals?', subtitle: 'Choose as many as you like.', Editor: GoalsEditor },
  {
    id: 'minutes',
    title: 'How long do you have?',
    subtitle: 'You can make any session quicker on the day.',
    Editor: MinutesEditor,
  },
  { id: 'days', title: 'Which days suit you?', subtitle: 'The others are rest days.', Editor: DaysEditor },
  {
    id: 'styles',
    title: 'Any favorite styles?',
    subtitle: 'You’ll get more of what you like, and none of what you avoid.',
    Editor: StylesEditor,
  },
  { id: 'level', title: 'What’s your level?', subtitle: 'If in doubt, start gently.', Editor: LevelEditor },
  {
    id: 'cautions',
    title: 'Go easy on anything?',
    subtitle: 'Optional. For your comfort, your sessions leave out movements that load these areas.',
    Editor: CautionsEditor,
  },
];
