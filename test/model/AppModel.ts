import { findProgram } from '@/catalog';

import { calculateExpectedStreak, getMonday, MS_PER_DAY } from './calendarRules';

/** The product's rules on plain objects. It shares no code with the engines or the use cases. */
export class AppModel {
  /** What a backup holds. */
  data;
  /** `data` at the last export. */
  exportedJson = null;
  /** The sessions that the watch has finished and not sent. */
  unsentCompletions = [];

  constructor({ now, timeZone, premiumActive, preferences }) {
    Object.assign(this, { now, timeZone, premiumActive });
    this.data = {
      profile: { ...preferences, hiddenMovementIds: [] },
      schedules: [{ startDate: this.today, preferredDays: preferences.preferredDays }],
      runs: [],
      logs: [],
      milestones: [],
      enrollments: {},
      rerollCounts: {},
    };
  }

  get today() {
    // The Swedish date format is YYYY-MM-DD.
    return new Date(this.now).toLocaleDateString('sv-SE', { timeZone: this.timeZone });
  }

  get constraints() {
    return { profile: this.data.profile, premiumActive: this.premiumActive };
  }

  get freeRunDates() {
    return this.data.runs.filter((run) => run.isFree).map((run) => run.startDate);
  }

  get remainingFreeRuns() {
    const monday = getMonday(this.today);
    const usedCount = this.freeRunDates.filter((date) => getMonday(date) === monday).length;
    return this.premiumActive ? null : 2 - usedCount;
  }

  get remainingRerolls() {
    return this.premiumActive ? null : Math.max(0, 3 - (this.data.rerollCounts[this.today] ?? 0));
  }

  /** Oldest first. */
  get resumableRuns() {
    return this.data.runs
      .filter((run) => run.isUnfinished && this.now - run.startedAt <= 7 * MS_PER_DAY)
      .sort((first, second) => first.startedAt - second.startedAt);
  }

  get totals() {
    const { logs } = this.data;
    return {
      sessionCount: logs.length,
      activeMinutes: logs.reduce((totalSec, log) => totalSec + log.playedSec, 0) / 60,
      streak: this.calculateStreak(this.today),
    };
  }

  calculateStreak(containedDate) {
    const { data, freeRunDates, today } = this;
    const logDates = data.logs.map((log) => log.date);
    return calculateExpectedStreak({ schedules: data.schedules, logDates, freeRunDates, today }, containedDate);
  }

  getEnrollment(programId) {
    return this.data.enrollments[programId] ?? { state: 'not_started', currentDay: 1 };
  }

  updateEnrollment(programId, changes) {
    this.data.enrollments[programId] = { ...this.getEnrollment(programId), ...changes };
  }

  setPreferences(preferences) {
    const { data, today } = this;
    const { preferredDays } = preferences;
    const isNewSchedule = () => String(data.schedules.at(-1)?.preferredDays) !== String(preferredDays);
    Object.assign(data.profile, preferences);
    if (!isNewSchedule()) return;
    data.schedules = data.schedules.filter(({ startDate }) => startDate < today);
    if (isNewSchedule()) data.schedules.push({ startDate: today, preferredDays });
  }

  getStartStatus(planId, needsPremium) {
    if (this.premiumActive || this.resumableRuns.some((run) => run.planId === planId)) return 'started';
    if (needsPremium) return 'premium_required';
    return this.remainingFreeRuns > 0 ? 'started' : 'quota_exhausted';
  }

  /** Returns the plan's unfinished run, or a new one with the id `newRunId`. */
  startRun({ newRunId, planId, variant, source }) {
    if (source.kind === 'program') {
      const { state, currentDay } = this.getEnrollment(source.programId);
      if (source.dayNumber === currentDay && state !== 'completed') {
        this.updateEnrollment(source.programId, { state: 'active' });
      }
    }

    const initialProgress = { variant, stepIndex: 0, playedSec: 0 };
    const unfinishedRun = this.resumableRuns.findLast((run) => run.planId === planId);
    if (unfinishedRun) {
      return unfinishedRun.variant === variant ? unfinishedRun : Object.assign(unfinishedRun, initialProgress);
    }

    const start = { startedAt: this.now, startDate: this.today, isFree: !this.premiumActive };
    this.data.runs.push({ id: newRunId, planId, source, isUnfinished: true, ...start, ...initialProgress });
    return this.data.runs.at(-1);
  }

  abandonExpiredRuns() {
    const { resumableRuns } = this;
    for (const run of this.data.runs) run.isUnfinished = resumableRuns.includes(run);
  }

  finishRun(run) {
    run.isUnfinished = false;
    if (run.playedSec === 0) return;

    const log = { runId: run.id, planId: run.planId, playedSec: run.playedSec, guided: true };
    const watchLog = this.data.logs.find(({ planId, guided }) => planId === run.planId && !guided);
    if (watchLog) Object.assign(watchLog, log);
    else this.data.logs.push({ ...log, date: this.today });
    this.awardMilestones(watchLog?.date ?? this.today);

    const { kind, programId, dayNumber } = run.source;
    if (kind !== 'program' || dayNumber !== this.getEnrollment(programId).currentDay) return;
    const isLastDay = dayNumber === findProgram(programId).days.length;
    this.updateEnrollment(programId, isLastDay ? { state: 'completed' } : { currentDay: dayNumber + 1 });
  }

  importWatchCompletion({ id, planId, date, steps }) {
    if (this.data.logs.some((log) => log.planId === planId)) return;
    const playedSec = steps.reduce((totalSec, step) => totalSec + step.playedSec, 0);
    this.data.logs.push({ runId: id, planId, playedSec, guided: false, date });
    this.awardMilestones(date);
  }

  awardMilestones(logDate) {
    const { sessionCount, activeMinutes } = this.totals;
    const conditions = {
      first_session: sessionCount >= 1,
      sessions_5: sessionCount >= 5,
      sessions_25: sessionCount >= 25,
      sessions_100: sessionCount >= 100,
      streak_7: this.calculateStreak(logDate) >= 7,
      minutes_300: activeMinutes >= 300,
    };
    this.data.milestones = Object.keys(conditions).filter(
      (kind) => conditions[kind] || this.data.milestones.includes(kind),
    );
  }
}
