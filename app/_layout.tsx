import type { ErrorBoundaryProps } from 'expo-router';

import { AppProviders } from '@/components/app/AppProviders';
import { FailureScreen } from '@/components/app/FailureScreen';
import { RootNavigator } from '@/components/navigation/RootNavigator';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <FailureScreen title="Something went wrong" message="Your data is safe. Please try again." onRetry={retry} />;
}
