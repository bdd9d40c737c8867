import { EmptyState, Screen } from '@/components/ui';

import { ThemeProvider } from './ThemeProvider';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the whole app, so it depends on neither the runtime nor the navigator. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  return (
    <ThemeProvider appearance="system">
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title={title}
          message={message}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      </Screen>
    </ThemeProvider>
  );
}
