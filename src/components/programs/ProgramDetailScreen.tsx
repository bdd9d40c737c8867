import { useState } from 'react';

import { Button, ConfirmSheet, QueryScreen, Screen, TopBar } from '@/components/ui';
import { useProfile } from '@/hooks/useAppData';
import { useEnrollmentAction } from '@/hooks/useEnrollmentAction';
import { useProgramDetail } from '@/hooks/useProgramDetail';
import { useStartRun } from '@/hooks/useStartRun';
import { isAboveLevel } from '@/types/movement';
import type { ProgramDay } from '@/types/program';
import type { ProgramDetail } from '@/usecases/programs/loadProgramDetail';
import { continueProgram, pauseProgram, restartProgram } from '@/usecases/programs/updateEnrollment';

import { describeLevelGap } from './describeProgram';
import { ProgramCompletion } from './ProgramCompletion';
import { ProgramDayList } from './ProgramDayList';
import { ProgramDaySheet } from './ProgramDaySheet';
import { ProgramHeader } from './ProgramHeader';
import { StartDayButton } from './StartDayButton';

type OpenSheet = { kind: 'day'; day: ProgramDay } | { kind: 'level' } | { kind: 'restart' };

export function ProgramDetailScreen({ programId }: { programId: string }) {
  return (
    <QueryScreen query={useProgramDetail(programId)} subject="program">
      {(detail) => <ProgramDetailContent detail={detail} />}
    </QueryScreen>
  );
}

function ProgramDetailContent({ detail }: { detail: ProgramDetail }) {
  const { program, state, currentDay, completion } = detail;
  const userLevel = useProfile()?.level ?? program.level;
  const startSession = useStartRun();
  const runEnrollmentAction = useEnrollmentAction(program.id);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function startDay({ dayNumber }: ProgramDay) {
    startSession({ kind: 'program', programId: program.id, dayNumber }, { onStarted: closeSheet });
  }

  function requestStart(day: ProgramDay) {
    if (state === 'not_started' && isAboveLevel(program, userLevel)) setOpenSheet({ kind: 'level' });
    else startDay(day);
  }

  function confirmRestart() {
    closeSheet();
    runEnrollmentAction(restartProgram);
  }

  const footer =
    state === 'paused' ? (
      <Button label="Continue" onPress={() => runEnrollmentAction(continueProgram)} />
    ) : (
      state !== 'completed' && <StartDayButton detail={detail} day={currentDay} onStart={requestStart} />
    );

  const pauseButton = state === 'active' && (
    <Button
      label="Pause"
      aria-label="Pause program"
      icon="pause"
      variant="secondary"
      compact
      onPress={() => runEnrollmentAction(pauseProgram)}
    />
  );

  return (
    <Screen header={<TopBar actions={pauseButton} />} footer={footer}>
      {completion ? <ProgramCompletion program={program} completion={completion} /> : <ProgramHeader status={detail} />}
      <ProgramDayList
        status={detail}
        onSelect={(day) => setOpenSheet({ kind: 'day', day })}
        onRestart={() => setOpenSheet({ kind: 'restart' })}
      />
      {openSheet?.kind === 'day' && (
        <ProgramDaySheet detail={detail} day={openSheet.day} onStart={startDay} onClose={closeSheet} />
      )}
      <ConfirmSheet
        visible={openSheet?.kind === 'level'}
        title="This one is a step up"
        message={describeLevelGap(program, userLevel)}
        confirmLabel="Start anyway"
        cancelLabel="Not now"
        onConfirm={() => startDay(currentDay)}
        onCancel={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet?.kind === 'restart'}
        title="Restart from day 1?"
        message="The sessions that you’ve finished stay in your history."
        confirmLabel="Restart program"
        onConfirm={confirmRestart}
        onCancel={closeSheet}
      />
    </Screen>
  );
}
