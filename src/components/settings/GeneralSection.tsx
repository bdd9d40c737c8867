import { RemindersRow } from '@/components/reminders/RemindersRow';
import { ListGroup } from '@/components/ui';

import { AppearanceRow } from './AppearanceRow';
import { UnitsRow } from './UnitsRow';

export function GeneralSection() {
  return (
    <ListGroup title="General">
      <RemindersRow />
      <AppearanceRow />
      <UnitsRow />
    </ListGroup>
  );
}
