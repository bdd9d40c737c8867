import { router } from 'expo-router';

import { IconButton } from '@/components/ui';

export function SettingsButton() {
  return <IconButton icon="cog-outline" label="Settings" onPress={() => router.navigate('/settings')} />;
}
