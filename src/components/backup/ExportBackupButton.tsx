import { Button } from '@/components/ui';
import { useBusyAction } from '@/hooks/useBusyAction';
import { exportBackup } from '@/usecases/backup/exportBackup';

const FAILURE_MESSAGE = 'Your backup couldn’t be exported. Check that your device has free space.';

export function ExportBackupButton() {
  const { isBusy, runAction } = useBusyAction();
  return (
    <Button
      label="Export a backup"
      icon="export-variant"
      busy={isBusy}
      onPress={() => runAction(exportBackup, FAILURE_MESSAGE)}
    />
  );
}
