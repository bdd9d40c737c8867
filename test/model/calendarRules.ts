export const MS_PER_DAY = 86_400_000;

function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

export function getMonday(date) {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

/** Returns the streak that contains `containedDate`. It restates the rules without the engine's code. */
export function calculateExpectedStreak({ schedules, logDates, freeRunDates, today }, containedDate) {
  let streakDates = [...new Set(logDates)];

  for (let date = schedules[0].startDate; date < today; date = addDays(date, 1)) {
    const { preferredDays } = schedules.findLast(({ startDate }) => startDate <= date);
    if (!preferredDays.includes(getWeekday(date))) continue;
    let nextDate = addDays(date, 1);
    while (!preferredDays.includes(getWeekday(nextDate))) nextDate = addDays(nextDate, 1);

    const hasEnded = nextDate <= today;
    const hasLog = logDates.some((logDate) => logDate >= date && logDate < nextDate);
    const hasScheduleChange = schedules.some(({ startDate }) => startDate > date && startDate < nextDate);
    const isQuotaExhausted =
      freeRunDates.filter((runDate) => runDate >= getMonday(date) && runDate <= date).length >= 2;
    if (!hasEnded || hasLog || hasScheduleChange || isQuotaExhausted) continue;
    streakDates = streakDates.filter((logDate) => (date < containedDate ? logDate > date : logDate < date));
  }
  return streakDates.length;
}
