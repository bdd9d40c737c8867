import { type IconName, ListGroup, SwitchRow } from '@/components/ui';
import { useSettings } from '@/hooks/useAppData';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { SoundOptions } from '@/types/settings';

const SOUND_ROWS: { option: keyof SoundOptions; icon: IconName; title: string; description: string }[] = [
  { option: 'music', icon: 'music-note', title: 'Music', description: 'Soft background music' },
  { option: 'cues', icon: 'account-voice', title: 'Cues', description: 'A chime and spoken guidance' },
  { option: 'haptics', icon: 'vibrate', title: 'Haptics', description: 'A gentle tap at each step' },
];

export function SoundSection() {
  const { soundDefaults } = useSettings();
  const changeSettings = useUpdateSettings();
  return (
    <ListGroup title="Start sessions with">
      {SOUND_ROWS.map(({ option, ...rowProps }) => (
        <SwitchRow
          key={option}
          value={soundDefaults[option]}
          onChange={(value) => changeSettings({ soundDefaults: { ...soundDefaults, [option]: value } })}
          {...rowProps}
        />
      ))}
    </ListGroup>
  );
}
