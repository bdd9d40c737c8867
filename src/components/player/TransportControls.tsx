import { IconButton, Row } from '@/components/ui';
import { isPaused, skipStep } from '@/engines/player';
import { usePlayerState, usePlayerStore } from '@/hooks/player/usePlayerState';

export function TransportControls({ onOpenSwap }: { onOpenSwap(): void }) {
  const { pause, resume, updatePlayback } = usePlayerStore().getState();
  const paused = usePlayerState((state) => isPaused(state.playback));

  return (
    <Row gap="md" justify="center">
      <IconButton icon="swap-horizontal" label="Swap movement" size={52} onPress={onOpenSwap} />
      <IconButton
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Continue' : 'Pause'}
        variant="primary"
        size={72}
        onPress={paused ? resume : pause}
      />
      <IconButton icon="skip-next" label="Skip" size={52} onPress={() => updatePlayback(skipStep)} />
    </Row>
  );
}
