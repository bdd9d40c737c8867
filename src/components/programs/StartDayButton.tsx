import { Button } from '@/components/ui';
import { getDayState } from '@/engines/programs';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import type { ProgramDay } from '@/types/program';
import type { ProgramDetail } from '@/usecases/programs/loadProgramDetail';
import { formatNumber } from '@/utils/format';

interface StartDayButtonProps {
  detail: ProgramDetail;
  day: ProgramDay;
  onStart(day: ProgramDay): void;
}

/** An unfinished day can be resumed after Premium has ended. Any other day of a locked program opens the Paywall. */
export function StartDayButton({ detail, day, onStart }: StartDayButtonProps) {
  const openPaywall = useOpenPaywall();
  const dayText = `day ${formatNumber(day.dayNumber)}`;
  const startDay = () => onStart(day);

  if (detail.startedDayNumbers.includes(day.dayNumber)) {
    return <Button label={`Resume ${dayText}`} icon="play" onPress={startDay} />;
  }
  if (detail.isLocked)
    return <Button label="Unlock with Premium" icon="lock-outline" onPress={() => openPaywall('program')} />;
  if (getDayState(detail, day) === 'done') {
    return <Button label={`Replay ${dayText}`} icon="replay" onPress={startDay} />;
  }
  return <Button label={`Start ${dayText}`} icon="play" onPress={startDay} />;
}
