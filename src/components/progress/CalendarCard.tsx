import { useCallback, useState } from 'react';

import { Card, ListGroup, QueryView } from '@/components/ui';
import { getMonthStart, shiftMonth } from '@/engines/progress';
import { useToday } from '@/hooks/useAppData';
import { useQuery } from '@/hooks/useQuery';
import type { LocalDate } from '@/types/common';
import { loadMonthActivity } from '@/usecases/progress/loadHistory';
import type { DateRange } from '@/usecases/progress/loadProgressOverview';
import { formatCount, formatDate } from '@/utils/format';

import { formatActivity } from './formatProgress';
import { HistoryRow } from './HistoryRow';
import { MonthGrid } from './MonthGrid';
import { PeriodPager } from './PeriodPager';

export function CalendarCard({ firstDate, lastDate }: DateRange) {
  const [monthOffset, setMonthOffset] = useState(0);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const requestedMonthStart = shiftMonth(useToday(), monthOffset);
  const query = useQuery(
    useCallback((dependencies) => loadMonthActivity(dependencies, requestedMonthStart), [requestedMonthStart]),
  );

  const listEntriesOn = (date: LocalDate | null) => query.data?.entries.filter((entry) => entry.date === date) ?? [];
  const selectedEntries = listEntriesOn(selectedDate);

  function getDayState(date: LocalDate) {
    const sessionCount = listEntriesOn(date).length;
    if (sessionCount === 0) return { selectable: false };
    return { selectable: true, highlightLabel: formatCount(sessionCount, 'session') };
  }

  return (
    <QueryView query={query}>
      {({ monthStart, entries, activeMinutes }) => (
        <Card>
          <PeriodPager
            title={formatDate(monthStart, 'monthYear')}
            subtitle={formatActivity(entries.length, activeMinutes)}
            periodName="month"
            hasPrevious={requestedMonthStart > firstDate}
            hasNext={requestedMonthStart < getMonthStart(lastDate)}
            onShift={(offset) => setMonthOffset(monthOffset + offset)}
          />
          <MonthGrid
            monthStart={monthStart}
            selectedDate={selectedEntries.length > 0 ? selectedDate : null}
            getDayState={getDayState}
            onSelect={(date) => setSelectedDate(date === selectedDate ? null : date)}
          />
          {selectedEntries.length > 0 && (
            <ListGroup>
              {selectedEntries.map((entry) => (
                <HistoryRow key={entry.id} entry={entry} />
              ))}
            </ListGroup>
          )}
        </Card>
      )}
    </QueryView>
  );
}
