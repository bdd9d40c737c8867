import { toLocalDate } from '@/utils/localDate';

import { MAX_PENDING_COUNT, planReminders } from '..';

const MONDAY = '2027-01-04';
const WEDNESDAY = '2027-01-06';
const NEXT_MONDAY = '2027-01-11';

function createReminder(kind, changes = {}) {
  return { id: kind, kind, time: '18:00', weekdays: [1, 3, 5], enabled: true, notificationIds: [], ...changes };
}

/** Returns the planned dates by the kind of reminder. */
function planDates(changes = {}) {
  const plannedReminders = planReminders({
    reminders: [createReminder('movement'), createReminder('program')],
    logDates: [],
    programLogDates: [],
    hasActiveEnrollment: true,
    quotaExhausted: false,
    now: new Date(`${MONDAY}T07:30`).getTime(),
    ...changes,
  });
  return Object.fromEntries(
    plannedReminders.map(({ reminder, timestamps }) => [reminder.kind, timestamps.map(toLocalDate)]),
  );
}

test('a date with a log gets no movement reminder, and keeps its program reminder', () => {
  const { movement, program } = planDates({ logDates: [MONDAY] });
  expect([movement[0], program[0]]).toEqual([WEDNESDAY, MONDAY]);
});

test('a date with a finished program day gets no program reminder', () => {
  expect(planDates({ programLogDates: [MONDAY] }).program[0]).toBe(WEDNESDAY);
});

test.each([MONDAY, '2027-01-10'])('with the quota used up on %s, both reminders wait for the next Monday', (date) => {
  const reminders = ['movement', 'program'].map((kind) => createReminder(kind, { weekdays: [0, 1, 3] }));
  const { movement, program } = planDates({
    reminders,
    quotaExhausted: true,
    now: new Date(`${date}T07:30`).getTime(),
  });
  expect([movement[0], program[0]]).toEqual([NEXT_MONDAY, NEXT_MONDAY]);
});

test('a program reminder needs an active enrollment', () => {
  const { movement, program } = planDates({ hasActiveEnrollment: false });
  expect([movement.length, program.length]).toEqual([MAX_PENDING_COUNT, 0]);
});

test('a disabled reminder gets no notification', () => {
  expect(planDates({ reminders: [createReminder('movement', { enabled: false })] }).movement).toEqual([]);
});

test('the reminders share the earliest 48 notifications', () => {
  const reminders = [
    createReminder('movement', { weekdays: [0, 1, 2, 3, 4, 5, 6] }),
    createReminder('program', { weekdays: [1] }),
  ];
  const { movement, program } = planDates({ reminders });
  expect([movement.length, program.length]).toEqual([42, 6]);
});
