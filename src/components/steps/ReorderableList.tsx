import { type ReactElement, type ReactNode, useState } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { Button, Card, IconButton, Row } from '@/components/ui';
import { SPACING, useTheme } from '@/theme';

const DRAG_ACTIVATION_DISTANCE = 10;

// Not in React Native's style types. It keeps a touch on the handle from scrolling the list.
const HANDLE_STYLE = { touchAction: 'none' } as ViewStyle;

interface ReorderableListProps<Item> {
  items: Item[];
  /** Must stay the same for an item when it moves or is edited. */
  getKey(item: Item): string;
  getLabel(item: Item): string;
  /** Renders the content of an item's card, which must include `dragHandle`. */
  renderItem(item: Item, dragHandle: ReactNode): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
  header?: ReactElement;
  footer?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Dragging an item's handle moves it. Pressing the handle shows Move up and Move down, which need no drag. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>) {
  const { items, getKey, getLabel, renderItem, onMove, header, footer, contentStyle } = props;
  const { colors } = useTheme();
  const [expandedKey, setExpandedKey] = useState<string | null>(null);

  function moveItem(fromIndex: number, toIndex: number) {
    if (fromIndex === toIndex) return;
    onMove(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      `${getLabel(items[fromIndex])} is now ${toIndex + 1} of ${items.length}`,
    );
  }

  function renderCard({ item, drag, isActive }: RenderItemParams<Item>) {
    const key = getKey(item);
    const label = getLabel(item);
    const index = items.indexOf(item);
    const isExpanded = key === expandedKey;
    const dragHandle = (
      <IconButton
        icon="drag"
        label={`Reorder ${label}`}
        aria-expanded={isExpanded}
        variant="plain"
        color="textSecondary"
        onPressIn={drag}
        onPress={() => setExpandedKey(isExpanded ? null : key)}
        style={HANDLE_STYLE}
      />
    );

    return (
      <Card padding="none" style={[styles.card, isActive && { backgroundColor: colors.tint }]}>
        {renderItem(item, dragHandle)}
        {isExpanded && (
          <Row wrap justify="flex-end" style={styles.moveButtons}>
            <Button
              label="Move up"
              icon="arrow-up"
              variant="secondary"
              compact
              disabled={index === 0}
              onPress={() => moveItem(index, index - 1)}
            />
            <Button
              label="Move down"
              icon="arrow-down"
              variant="secondary"
              compact
              disabled={index === items.length - 1}
              onPress={() => moveItem(index, index + 1)}
            />
          </Row>
        )}
      </Card>
    );
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCard}
      onDragEnd={({ from, to }) => moveItem(from, to)}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      containerStyle={styles.list}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  card: { marginBottom: SPACING.sm },
  moveButtons: { padding: SPACING.sm, paddingTop: 0 },
});
