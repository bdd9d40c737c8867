import { Text } from './Text';

/** A small heading in capitals above a list or a group. */
export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" color="textSecondary">
      {children}
    </Text>
  );
}
