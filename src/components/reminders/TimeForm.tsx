import { useState } from 'react';

import { Button, IndexPicker, Row } from '@/components/ui';
import { useRetryExpiry } from '@/hooks/useRetryExpiry';
import { listHourLabels, parseClockTime, toClockTime } from '@/utils/clockTime';
import { formatTwoDigits } from '@/utils/format';

const MINUTES_PER_HOUR = 60;

interface TimeFormProps {
  /** As `HH:mm`. */
  initialTime: string;
  onSave(time: string): void;
}

export function TimeForm({ initialTime, onSave }: TimeFormProps) {
  const [hour, setHour] = useState(parseClockTime(initialTime).hour);
  const [minute, setMinute] = useState(parseClockTime(initialTime).minute);
  const [hourLabels] = useState(listHourLabels);
  const [minuteLabels] = useState(listMinuteLabels);
  useRetryExpiry({ hour, minute });

  return (
    <>
      <Row align="flex-start">
        <IndexPicker label="Hour" optionLabels={hourLabels} selectedIndex={hour} onChange={setHour} />
        <IndexPicker label="Minute" optionLabels={minuteLabels} selectedIndex={minute} onChange={setMinute} />
      </Row>
      <Button label="Save" onPress={() => onSave(toClockTime(hour, minute))} />
    </>
  );
}

function listMinuteLabels(): string[] {
  return Array.from({ length: MINUTES_PER_HOUR }, (_, minute) => formatTwoDigits(minute));
}
