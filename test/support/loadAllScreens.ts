import { PROGRAMS } from '@/catalog';
import { loadLevelOffer } from '@/usecases/coach/levelOffer';
import { loadCoachOverview } from '@/usecases/coach/loadCoachOverview';
import { loadSavedSessionCount, loadSavedSessions } from '@/usecases/coach/loadSavedSessions';
import { loadFavoriteIds } from '@/usecases/library/favorites';
import { loadPlanPreview } from '@/usecases/plans/loadPlanPreview';
import { loadProgramDetail } from '@/usecases/programs/loadProgramDetail';
import { loadHistoryDetail, loadMonthActivity, loadNewestHistoryEntries } from '@/usecases/progress/loadHistory';
import { loadProgressOverview } from '@/usecases/progress/loadProgressOverview';
import { loadWeekReport } from '@/usecases/progress/loadWeekReport';
import { loadReminderSettings } from '@/usecases/reminders/reminderSettings';
import { loadRoutines } from '@/usecases/routines/loadRoutines';
import { loadRunSummary } from '@/usecases/runs/loadRunSummary';
import { loadDayDetail } from '@/usecases/today/loadDayDetail';
import { loadToday } from '@/usecases/today/loadToday';
import { loadNewestWeightEntries } from '@/usecases/weight/loadWeightEntries';
import { loadWeightTrend } from '@/usecases/weight/loadWeightTrend';

/** Runs the queries of every screen, for the dates of createPopulatedDevice. */
export async function loadAllScreens(dependencies) {
  const history = await loadNewestHistoryEntries(dependencies, 100);
  const savedSessions = await loadSavedSessions(dependencies);
  return {
    today: await loadToday(dependencies),
    dayDetail: await loadDayDetail(dependencies, '2026-12-31'),
    levelOffer: await loadLevelOffer(dependencies),
    coach: await loadCoachOverview(dependencies),
    savedSessions,
    savedSessionCount: await loadSavedSessionCount(dependencies),
    planPreviews: await Promise.all(savedSessions.map(({ plan }) => loadPlanPreview(dependencies, plan.id))),
    favoriteIds: [...(await loadFavoriteIds(dependencies))],
    programs: await Promise.all(PROGRAMS.map(({ id }) => loadProgramDetail(dependencies, id))),
    routines: await loadRoutines(dependencies),
    progress: await loadProgressOverview(dependencies),
    month: await loadMonthActivity(dependencies, '2026-12-01'),
    weekReport: await loadWeekReport(dependencies, '2026-12-28'),
    history: await Promise.all(history.map(({ id }) => loadHistoryDetail(dependencies, id))),
    summaries: await Promise.all(history.map(({ runId }) => loadRunSummary(dependencies, runId))),
    weightEntries: await loadNewestWeightEntries(dependencies, 100),
    weightTrend: await loadWeightTrend(dependencies, 30),
    reminderSettings: await loadReminderSettings(dependencies),
  };
}
