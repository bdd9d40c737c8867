import { useEffect, useState } from 'react';

import { hasOfferedReminder, markReminderOffered } from '@/storage/reminderStorage';
import type { Reminder } from '@/types/reminder';
import { loadReminderSettings } from '@/usecases/reminders/reminderSettings';
import { runIgnoringFailure } from '@/utils/logFailure';

import { useDependencies } from './useAppRuntime';
import { useQuery } from './useQuery';

/** Returns the movement reminder to offer. It is null after the first mount of an install, or if there is no need. */
export function useReminderOffer(): { reminder: Reminder | null; closeOffer(): void } {
  const { keyValueStore } = useDependencies();
  const [isOpen, setIsOpen] = useState(() => !hasOfferedReminder(keyValueStore));
  const { data: settings } = useQuery(loadReminderSettings);

  useEffect(() => {
    runIgnoringFailure('markReminderOffered', () => markReminderOffered(keyValueStore));
  }, [keyValueStore]);

  const canOffer = isOpen && settings && settings.permission !== 'denied' && !settings.reminders.movement.enabled;
  return { reminder: canOffer ? settings.reminders.movement : null, closeOffer: () => setIsOpen(false) };
}
