import { useState } from 'react';

import { Button, Sheet, Text } from '@/components/ui';
import type { Backup, BackupParseResult } from '@/engines/backup';
import { useHasProfile } from '@/hooks/useAppData';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useShowNotice } from '@/hooks/useShowNotice';
import { pickBackup } from '@/usecases/backup/pickBackup';
import { hasBlockedReminders, restoreBackup } from '@/usecases/backup/restoreBackup';

import { BackupPreview } from './BackupPreview';
import { describeBackupFailure } from './describeBackupFailure';

const BLOCKED_REMINDERS_HINT = 'To get your reminders on this device, turn them on in Settings.';

interface RestoreBackupButtonProps {
  variant: 'secondary' | 'link';
  onRestored?(): void;
}

/** Runs the whole restore: it picks a file, shows its content or its fault, and asks before replacing the data. */
export function RestoreBackupButton({ variant, onRestored }: RestoreBackupButtonProps) {
  const hasProfile = useHasProfile();
  const showNotice = useShowNotice();
  const { isBusy, runAction } = useBusyAction();
  const [result, setResult] = useState<BackupParseResult | null>(null);

  function chooseFile() {
    runAction(async (dependencies) => {
      const pickResult = await pickBackup(dependencies);
      // After a cancellation an open sheet stays, because iOS cannot dismiss it while it still presents the picker.
      if (pickResult) setResult(pickResult);
    }, 'That file couldn’t be opened.');
  }

  function confirmRestore(backup: Backup) {
    runAction(async (dependencies) => {
      const remindersBlocked = await hasBlockedReminders(dependencies, backup);
      await restoreBackup(dependencies, backup);
      setResult(null);
      showNotice(`Your backup is restored. ${remindersBlocked ? BLOCKED_REMINDERS_HINT : 'Welcome back.'}`);
      onRestored?.();
    }, 'The backup couldn’t be restored. Check that your device has free space.');
  }

  function closeSheet() {
    if (!isBusy) setResult(null);
  }

  function renderSheet(pickResult: BackupParseResult) {
    if (!pickResult.ok) {
      return (
        <Sheet visible title="We can’t restore this file" onClose={closeSheet}>
          <Text role="alert">{describeBackupFailure(pickResult.failure)}</Text>
          <Text color="textSecondary">Nothing on this device has changed.</Text>
          <Button label="Choose another file" busy={isBusy} onPress={chooseFile} />
        </Sheet>
      );
    }
    const footer = (
      <>
        <Button
          label={hasProfile ? 'Replace my data' : 'Restore'}
          busy={isBusy}
          onPress={() => confirmRestore(pickResult.backup)}
        />
        <Button label="Cancel" variant="secondary" disabled={isBusy} onPress={closeSheet} />
      </>
    );
    return (
      <Sheet visible title="Restore this backup?" onClose={closeSheet} footer={footer}>
        {hasProfile && (
          <Text color="textSecondary">
            It replaces everything in Sorrel on this device except your weight entries, and can’t be undone.
          </Text>
        )}
        <BackupPreview backup={pickResult.backup} />
      </Sheet>
    );
  }

  return (
    <>
      <Button label="Restore a backup" variant={variant} busy={isBusy && !result} onPress={chooseFile} />
      {result && renderSheet(result)}
    </>
  );
}
