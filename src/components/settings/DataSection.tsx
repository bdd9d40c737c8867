import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet, ListGroup, ListRow } from '@/components/ui';
import { useBusyAction } from '@/hooks/useBusyAction';
import { deleteAllData } from '@/usecases/data/deleteAllData';

export function DataSection() {
  const { runAction } = useBusyAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    runAction(deleteAllData, 'Some of your data couldn’t be deleted.');
  }

  return (
    <>
      <ListGroup title="Your data">
        <ListRow
          icon="tray-arrow-up"
          title="Backup and restore"
          description="Sorrel stays out of cloud backups"
          onPress={() => router.navigate('/settings/backup')}
        />
        <ListRow icon="lock-outline" title="Privacy" onPress={() => router.navigate('/privacy')} />
        <ListRow
          icon="trash-can-outline"
          title="Delete all data"
          titleColor="danger"
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        visible={isConfirming}
        title="Delete all data?"
        message="This erases your plan, history, routines, favorites, weight entries, reminders and settings from this device, and can’t be undone. If you have Premium, you keep it, and a subscription isn’t canceled."
        confirmLabel="Delete everything"
        cancelLabel="Keep my data"
        destructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
