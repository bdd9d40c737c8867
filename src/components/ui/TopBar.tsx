import type { ReactNode } from 'react';

import { navigateBack } from '@/hooks/navigation';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';

interface TopBarProps {
  /** Fills the middle of the bar. */
  children?: ReactNode;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
  kind?: 'back' | 'close';
  onBack?(): void;
}

/** The `header` of a screen that is not a tab. The screen's title is a `ScreenTitle` in its content. */
export function TopBar({ children, actions, kind = 'back', onBack = navigateBack }: TopBarProps) {
  return (
    <Row>
      {kind === 'back' ? (
        <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      ) : (
        <IconButton icon="close" label="Close" onPress={onBack} />
      )}
      <Column fill>{children}</Column>
      {actions}
    </Row>
  );
}
