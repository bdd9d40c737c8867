import { Column, Screen, ScreenTitle, TopBar } from '@/components/ui';

import { TopicCard } from './TopicCard';

export function PrivacyScreen() {
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Privacy" subtitle="No account, no ads and no tracking." />
      <Column>
        <TopicCard
          icon="cellphone-lock"
          title="Your data stays with you"
          text="Your answers, plan, history, routines and settings are stored on this device. Sorrel has no server, so we never see them."
        />
        <TopicCard
          icon="eye-off-outline"
          title="Your weight is private"
          text="Weight entries are optional. They are never included in a shared summary, a backup, a widget, a reminder or your watch."
        />
        <TopicCard
          icon="watch"
          title="Widgets, watch and reminders"
          text="Widgets and a paired watch show your planned sessions and your streak. Reminders are scheduled on this device."
        />
        <TopicCard
          icon="credit-card-outline"
          title="Purchases"
          text="The App Store or Google Play handles payment under its own privacy policy. Sorrel asks the store which plan you have and when it ends, and never sees your name or card."
        />
        <TopicCard
          icon="cloud-off-outline"
          title="Cloud backups"
          text="Your Sorrel data is left out of iCloud and Google backups. To move to a new phone, export a backup in Settings and restore it there. On Android, a direct phone-to-phone transfer can bring it along too."
        />
        <TopicCard
          icon="trash-can-outline"
          title="Deleting your data"
          text="“Delete all data” in Settings erases everything from this device, and you keep any Premium purchase. Backups and pictures that you saved elsewhere are yours to delete."
        />
      </Column>
    </Screen>
  );
}
