import type { ReactNode } from 'react';

import { Column, Row } from './Flex';
import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  /** A short line in capitals above the title. */
  overline?: string;
  subtitle?: string;
  /** An icon button beside the title. */
  action?: ReactNode;
}

export function ScreenTitle({ title, overline, subtitle, action }: ScreenTitleProps) {
  return (
    <Row>
      <Column fill gap="none">
        {overline !== undefined && (
          <Text variant="label" color="textSecondary">
            {overline}
          </Text>
        )}
        <Text variant="title">{title}</Text>
        {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      </Column>
      {action}
    </Row>
  );
}
