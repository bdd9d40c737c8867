import { router } from 'expo-router';

import { Card, ListGroup, ListRow, Text } from '@/components/ui';
import { listNarrowingSettings, type NarrowingSetting } from '@/engines/plan';
import { usePremiumActive, useProfile } from '@/hooks/useAppData';

const SETTING_LINKS: Record<NarrowingSetting, { title: string; path: string }> = {
  avoidedStyles: { title: 'Avoided styles', path: '/settings/plan/styles' },
  cautionAreas: { title: 'Go easy on', path: '/settings/plan/cautions' },
  hiddenMovementIds: { title: 'Hidden movements', path: '/settings/hidden' },
  level: { title: 'Level', path: '/settings/plan/level' },
};

export function PoolTooSmallCard() {
  const profile = useProfile();
  const premiumActive = usePremiumActive();
  const settings = profile ? listNarrowingSettings({ profile, premiumActive }) : [];

  return (
    <Card>
      <Text variant="heading">Let’s widen the choice</Text>
      <Text color="textSecondary">
        These settings leave too few movements for a whole session. Ease one of them, and today’s session will appear.
      </Text>
      <ListGroup>
        {settings.map((setting) => (
          <ListRow
            key={setting}
            title={SETTING_LINKS[setting].title}
            onPress={() => router.navigate(SETTING_LINKS[setting].path)}
          />
        ))}
      </ListGroup>
    </Card>
  );
}
