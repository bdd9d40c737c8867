import { StyleSheet } from 'react-native';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { CoachPortrait } from '@/components/coach/CoachPortrait';
import { Button, Column, Screen, Text } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const PORTRAIT_HEIGHT_RATIO = 0.28;

export function WelcomeScreen({ onStart }: { onStart(): void }) {
  const { height } = useWindowLayout();
  return (
    <Screen
      footer={
        <>
          <Button label="Get started" onPress={onStart} />
          <RestoreBackupButton variant="link" />
        </>
      }
    >
      <Column align="center" justify="center" gap="md" style={styles.content}>
        <CoachPortrait expression="welcoming" size={Math.round(height * PORTRAIT_HEIGHT_RATIO)} />
        <Column align="center">
          <Text variant="title" align="center">
            Welcome to Sorrel
          </Text>
          <Text color="textSecondary" align="center" style={styles.introduction}>
            I’m Fern, your Pilates, yoga and mobility coach. Tell me what you like, and I’ll pick each day’s session.
            All you need is a mat.
          </Text>
        </Column>
        <Text variant="label" color="accent" align="center">
          No account · Works offline
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  introduction: { maxWidth: 420 },
});
