import { useState } from 'react';

import { Button, ErrorText } from '@/components/ui';
import { useBusyAction } from '@/hooks/useBusyAction';
import { exportBackup } from '@/usecases/backup/exportBackup';
import { formatCount } from '@/utils/format';

const FAILURE_MESSAGE = 'Your backup couldn’t be exported. Check that your device has free space.';

export function ExportBackupButton() {
  const { isBusy, runAction } = useBusyAction();
  const [omittedRowCount, setOmittedRowCount] = useState(0);

  function shareBackup() {
    runAction(async (dependencies) => {
      setOmittedRowCount((await exportBackup(dependencies)).omittedRowCount);
    }, FAILURE_MESSAGE);
  }

  return (
    <>
      <Button label="Export a backup" icon="export-variant" busy={isBusy} onPress={shareBackup} />
      {omittedRowCount > 0 && (
        <ErrorText
          message={`Your backup leaves out ${formatCount(omittedRowCount, 'item')} that couldn’t be read. The rest can be restored as usual.`}
        />
      )}
    </>
  );
}
