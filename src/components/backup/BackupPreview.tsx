import { Card, Row, Text } from '@/components/ui';
import type { Backup } from '@/engines/backup';
import { formatDate, formatNumber } from '@/utils/format';
import { toLocalDate } from '@/utils/localDate';

export function BackupPreview({ backup }: { backup: Backup }) {
  const facts = [
    { label: 'Exported', value: formatDate(toLocalDate(backup.exportedAt), 'monthDayYear') },
    { label: 'Sessions', value: formatNumber(backup.logs.length) },
    { label: 'Programs', value: formatNumber(backup.enrollments.length) },
    { label: 'Routines', value: formatNumber(backup.routines.length) },
    { label: 'Favorites', value: formatNumber(backup.favorites.length) },
    { label: 'Plan and settings', value: 'Included' },
  ];
  return (
    <Card>
      {facts.map(({ label, value }) => (
        <Row key={label} accessible wrap justify="space-between">
          <Text color="textSecondary">{label}</Text>
          <Text variant="bodyStrong">{value}</Text>
        </Row>
      ))}
    </Card>
  );
}
