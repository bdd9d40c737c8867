import { router } from 'expo-router';

import { Button } from '@/components/ui';

export function LegalLinks() {
  return (
    <>
      <Button label="Terms" variant="link" onPress={() => router.navigate('/terms')} />
      <Button label="Privacy" variant="link" onPress={() => router.navigate('/privacy')} />
    </>
  );
}
