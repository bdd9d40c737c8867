import { router } from 'expo-router';

import { TopicCard } from '@/components/settings/TopicCard';
import { Screen, ScreenTitle, Text, TopBar } from '@/components/ui';

import { ExportBackupButton } from './ExportBackupButton';
import { RestoreBackupButton } from './RestoreBackupButton';

export function BackupScreen() {
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle
        title="Backup and restore"
        subtitle="Your data stays on this device and out of iCloud and Google backups. A backup file takes it to a new phone."
      />
      <TopicCard
        icon="tray-arrow-up"
        title="Save a copy"
        text="One file with your plan, history, programs, routines, favorites and settings. Anyone who has it can read it, so keep it somewhere you trust."
      >
        <Text variant="smallStrong">
          Weight entries aren’t included. Neither is Premium, which comes back with “Restore purchases.”
        </Text>
        <ExportBackupButton />
      </TopicCard>
      <TopicCard
        icon="tray-arrow-down"
        title="Bring a copy back"
        text="Choose a backup file. You’ll see what it holds before anything changes."
      >
        {/* The screens below this one may show records that the restore has replaced. */}
        <RestoreBackupButton variant="secondary" onRestored={() => router.dismissTo('/')} />
      </TopicCard>
    </Screen>
  );
}
