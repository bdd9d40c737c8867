import type { ReactNode } from 'react';

import { Card, IconBadge, type IconName, Row, Text } from '@/components/ui';

interface TopicCardProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

export function TopicCard({ icon, title, text, children }: TopicCardProps) {
  return (
    <Card>
      <Row>
        <IconBadge icon={icon} size={40} />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{text}</Text>
      {children}
    </Card>
  );
}
