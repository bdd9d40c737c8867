import { Chip, type IconName, Row } from '@/components/ui';
import { usePlayerState } from '@/hooks/player/usePlayerState';
import type { SoundOptions } from '@/types/settings';

const TOGGLES: { option: keyof SoundOptions; label: string; onIcon: IconName; offIcon: IconName }[] = [
  { option: 'music', label: 'Music', onIcon: 'music-note', offIcon: 'music-note-off' },
  { option: 'cues', label: 'Cues', onIcon: 'account-voice', offIcon: 'account-voice-off' },
  { option: 'haptics', label: 'Haptics', onIcon: 'vibrate', offIcon: 'vibrate-off' },
];

export function SoundToggles() {
  const soundOptions = usePlayerState((state) => state.soundOptions);
  const toggleSoundOption = usePlayerState((state) => state.toggleSoundOption);

  return (
    <Row wrap gap="xs" justify="center">
      {TOGGLES.map(({ option, label, onIcon, offIcon }) => (
        <Chip
          key={option}
          subtle
          label={label}
          icon={soundOptions[option] ? onIcon : offIcon}
          selected={soundOptions[option]}
          onPress={() => toggleSoundOption(option)}
        />
      ))}
    </Row>
  );
}
