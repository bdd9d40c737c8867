import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

/** A validation message beside its field. Renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  );
}
