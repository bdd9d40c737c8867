import { router } from 'expo-router';

import { Button, Column, Screen, ScreenTitle, Text, TopBar } from '@/components/ui';
import { FREE_RUNS_PER_WEEK } from '@/engines/access';
import { TRIAL_DAY_COUNT } from '@/services/purchases/PurchaseService';

const SECTIONS = [
  {
    title: 'Using Sorrel',
    text: 'Sorrel is licensed to you for your own, non-commercial use, under these terms and the standard license of the store that you got it from. Please don’t copy or resell its videos, pictures or guidance.',
  },
  {
    title: 'Your health',
    text: 'Sorrel gives general wellness information, not medical advice. You choose what is right for your body. Read the safety notice, and stop if you feel pain, dizziness or discomfort.',
  },
  {
    title: 'Free and Premium',
    text: `The free plan includes ${FREE_RUNS_PER_WEEK} guided sessions a week, the starter movements and one program. Premium is sold as a Weekly or Yearly subscription, or as Lifetime for one payment. Your store account is charged the price shown when you confirm.`,
  },
  {
    title: 'Renewing and canceling',
    text: 'A subscription renews automatically for the same period unless you cancel at least 24 hours before the current one ends. To cancel, open Settings and choose Manage subscription. You keep Premium until the paid period ends. Deleting the app or its data doesn’t cancel a subscription.',
  },
  {
    title: 'Free trial',
    text: `If the store finds you eligible, Yearly starts with ${TRIAL_DAY_COUNT} free days. You are then charged for the first year, unless you cancel at least 24 hours before the trial ends.`,
  },
  {
    title: 'Refunds and restoring',
    text: 'The store handles payments and refunds under its own rules. On another device with the same store account, choose Restore purchases in Settings. A purchase can’t move from one store to another.',
  },
  {
    title: 'Your data',
    text: 'Your history and routines stay on your device, and nothing is deleted when Premium ends. We hold no copy, so we can’t recover them for you. You can export a backup in Settings.',
  },
  {
    title: 'Your rights',
    text: 'Sorrel is provided as is, as far as the law allows. Nothing in these terms limits your rights as a consumer. For questions, use the support contact on Sorrel’s store page.',
  },
];

export function TermsScreen() {
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Terms of use" />
      {SECTIONS.map(({ title, text }) => (
        <Column key={title} gap="xs">
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text color="textSecondary">{text}</Text>
        </Column>
      ))}
      <Button label="Read about your privacy" variant="secondary" onPress={() => router.navigate('/privacy')} />
    </Screen>
  );
}
