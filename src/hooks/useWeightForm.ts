import { useCallback, useState } from 'react';

import { parseWeightKg } from '@/engines/weight';
import type { LocalDate } from '@/types/common';
import type { WeightEntry } from '@/types/weight';
import { loadWeightEntryOnDate } from '@/usecases/weight/loadWeightEntries';
import { recordWeight } from '@/usecases/weight/recordWeight';
import { getLanguageTag } from '@/utils/format';

import { useSettings, useToday } from './useAppData';
import { useQuery } from './useQuery';
import { useRetryExpiry } from './useRetryExpiry';
import { useRunAction } from './useRunAction';

/** Holds the form that edits `entry`, or adds an entry when `entry` is null. */
export function useWeightForm(entry: WeightEntry | null, onSaved: () => void) {
  const { units } = useSettings();
  const today = useToday();
  const runAction = useRunAction();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [date, setDate] = useState(entry?.date ?? today);
  const [invalidField, setInvalidField] = useState<'weight' | 'date' | null>(null);
  useRetryExpiry({ typedText, date, units });
  const entryOnDate = useQuery(useCallback((dependencies) => loadWeightEntryOnDate(dependencies, date), [date])).data;
  const parseResult = parseWeightKg(typedText ?? '', units, getLanguageTag());

  function changeText(text: string): void {
    setTypedText(text);
    setInvalidField(null);
  }

  function changeDate(selectedDate: LocalDate): void {
    setDate(selectedDate);
    setInvalidField(null);
  }

  function saveValue(valueKg: number): void {
    runAction(async (dependencies) => {
      const { status } = await recordWeight(dependencies, { id: entry?.id, date, valueKg });
      if (status === 'saved') onSaved();
      else setInvalidField('date');
    });
  }

  function submitForm(): void {
    // The field shows a rounded value, so parsing an unedited one would change the stored weight.
    if (entry && typedText === null) saveValue(entry.valueKg);
    else if (parseResult.ok) saveValue(parseResult.valueKg);
    else setInvalidField('weight');
  }

  return {
    /** Null until the user edits the field. */
    typedText,
    date,
    weightError: invalidField === 'weight' && !parseResult.ok ? parseResult.reason : undefined,
    dateError: invalidField === 'date' ? 'Choose today or an earlier day.' : undefined,
    /** Another entry of the chosen date, which saving replaces. */
    replacedEntry: entryOnDate && entryOnDate.id !== entry?.id ? entryOnDate : null,
    hasUnsavedChanges: Boolean(typedText?.trim()) || (entry !== null && date !== entry.date),
    changeText,
    changeDate,
    submitForm,
  };
}
