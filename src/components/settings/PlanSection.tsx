import { router } from 'expo-router';

import { CAUTION_LABELS, GOAL_LABELS, LEVEL_LABELS, STYLE_LABELS } from '@/catalog/labels';
import { describeWeekdays } from '@/components/preferences/describeWeekdays';
import { type QuestionId, QUESTIONS } from '@/components/preferences/questions';
import { type IconName, ListGroup, ListRow } from '@/components/ui';
import { useProfile } from '@/hooks/useAppData';
import type { Preferences } from '@/types/profile';
import { formatCount } from '@/utils/format';

import { listHiddenMovements } from './listHiddenMovements';

interface PreferenceRow {
  icon: IconName;
  title: string;
  describeAnswer(preferences: Preferences): string;
}

const PREFERENCE_ROWS: Record<QuestionId, PreferenceRow> = {
  goals: { icon: 'flag-outline', title: 'Goals', describeAnswer: ({ goals }) => joinLabels(goals, GOAL_LABELS) },
  minutes: {
    icon: 'timer-outline',
    title: 'Session length',
    describeAnswer: ({ minutesPerDay }) => formatCount(minutesPerDay, 'minute'),
  },
  days: {
    icon: 'calendar-blank-outline',
    title: 'Days',
    describeAnswer: ({ preferredDays }) => describeWeekdays(preferredDays),
  },
  styles: { icon: 'yoga', title: 'Styles', describeAnswer: describeStyles },
  level: { icon: 'stairs', title: 'Level', describeAnswer: ({ level }) => LEVEL_LABELS[level] },
  cautions: {
    icon: 'feather',
    title: 'Go easy on',
    describeAnswer: ({ cautionAreas }) => joinLabels(cautionAreas, CAUTION_LABELS) || 'Nothing in particular',
  },
};

export function PlanSection() {
  const profile = useProfile();
  if (!profile) return null;
  const hiddenCount = listHiddenMovements(profile).length;

  return (
    <ListGroup title="Your plan">
      {QUESTIONS.map(({ id }) => {
        const { icon, title, describeAnswer } = PREFERENCE_ROWS[id];
        return (
          <ListRow
            key={id}
            icon={icon}
            title={title}
            description={describeAnswer(profile)}
            onPress={() => router.navigate(`/settings/plan/${id}`)}
          />
        );
      })}
      <ListRow
        icon="eye-off-outline"
        title="Hidden movements"
        description={hiddenCount > 0 ? formatCount(hiddenCount, 'movement') : 'None'}
        onPress={() => router.navigate('/settings/hidden')}
      />
      <ListRow
        icon="restart"
        title="Redo onboarding"
        description="Your history stays"
        onPress={() => router.navigate('/settings/redo')}
      />
    </ListGroup>
  );
}

function describeStyles({ likedStyles, avoidedStyles }: Preferences): string {
  const phrases = [
    likedStyles.length > 0 && `More ${joinLabels(likedStyles, STYLE_LABELS)}`,
    avoidedStyles.length > 0 && `No ${joinLabels(avoidedStyles, STYLE_LABELS)}`,
  ];
  return phrases.filter(Boolean).join(' · ') || 'A bit of everything';
}

function joinLabels<Key extends string>(keys: Key[], labels: Record<Key, string>): string {
  return keys.map((key) => labels[key]).join(', ');
}
