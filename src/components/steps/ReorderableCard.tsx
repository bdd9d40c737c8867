import { memo, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, type ViewStyle } from 'react-native';

import { Card, IconButton } from '@/components/ui';
import { SPACING, useTheme } from '@/theme';

// Neither is in React Native's types. They give react-native-web a phone's behavior: a press starts at once, and a touch
// on the handle does not scroll the list.
const HANDLE_PROPS = { delayPressIn: 0, style: { touchAction: 'none' } as ViewStyle };

export interface ReorderControls {
  dragHandle: ReactNode;
  /** Move up and Move down, for those who cannot drag. */
  moveButtons: ReactNode;
}

interface ReorderableCardProps<Item> {
  item: Item;
  label: string;
  index: number;
  isLast: boolean;
  isDragged: boolean;
  renderItem(item: Item, controls: ReorderControls): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
  onDragStart(): void;
  onHandleTap(): void;
}

function ReorderableCardContent<Item>(props: ReorderableCardProps<Item>) {
  const { item, label, index, isLast, isDragged, renderItem, onMove, onDragStart, onHandleTap } = props;
  const { colors } = useTheme();

  function renderMoveButton(direction: 'up' | 'down', toIndex: number, disabled: boolean) {
    return (
      <IconButton
        icon={`arrow-${direction}`}
        label={`Move ${label} ${direction}`}
        variant="plain"
        color="textSecondary"
        disabled={disabled}
        onPress={() => {
          onMove(index, toIndex);
          AccessibilityInfo.announceForAccessibility(`${label} is now number ${toIndex + 1}`);
        }}
      />
    );
  }

  const moveButtons = (
    <>
      {renderMoveButton('up', index - 1, index === 0)}
      {renderMoveButton('down', index + 1, isLast)}
    </>
  );
  const dragHandle = (
    <IconButton
      icon="drag-horizontal-variant"
      label={`Reorder ${label}`}
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      variant="plain"
      onPressIn={onDragStart}
      onPress={onHandleTap}
      repeatable
      {...HANDLE_PROPS}
    />
  );

  return (
    <Card padding="none" style={[styles.card, isDragged && { backgroundColor: colors.tint }]}>
      {renderItem(item, { moveButtons, dragHandle })}
    </Card>
  );
}

// memo drops the type parameter.
export const ReorderableCard = memo(ReorderableCardContent) as typeof ReorderableCardContent;

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
});
