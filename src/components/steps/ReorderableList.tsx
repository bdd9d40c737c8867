import { type ReactElement, type ReactNode, useState } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { Card, IconButton } from '@/components/ui';
import { SPACING, useTheme } from '@/theme';

const DRAG_ACTIVATION_DISTANCE = 10;

// Neither is in React Native's types. They give react-native-web a phone's behavior: a press starts at once, and a touch
// on the handle does not scroll the list.
const HANDLE_PROPS = { delayPressIn: 0, style: { touchAction: 'none' } as ViewStyle };

export interface ReorderControls {
  dragHandle: ReactNode;
  /** Move up and Move down, for those who cannot drag. */
  moveButtons: ReactNode;
}

interface ReorderableListProps<Item> {
  items: Item[];
  /** Must stay the same for an item when it moves or is edited. */
  getKey(item: Item): string;
  getLabel(item: Item): string;
  /** Renders the content of an item's card, which must include both of `controls`. */
  renderItem(item: Item, controls: ReorderControls): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
  header?: ReactElement;
  footer?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ReorderableList<Item>(props: ReorderableListProps<Item>) {
  const { items, getKey, getLabel, renderItem, onMove, header, footer, contentStyle } = props;
  const { colors } = useTheme();

  // The library clears its drag state only when the keys change. After a drag that moves nothing, or a tap on a handle,
  // that state would block the rows, so new keys are issued.
  const [keyVersion, setKeyVersion] = useState(0);
  const resetDragState = () => setKeyVersion((version) => version + 1);

  function moveItem(fromIndex: number, toIndex: number) {
    if (fromIndex === toIndex) return resetDragState();
    onMove(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      `${getLabel(items[fromIndex])} is now ${toIndex + 1} of ${items.length}`,
    );
  }

  function renderCard({ item, drag, isActive }: RenderItemParams<Item>) {
    const label = getLabel(item);
    const index = items.indexOf(item);
    const moveButtons = (
      <>
        <IconButton
          icon="arrow-up"
          label={`Move ${label} up`}
          variant="plain"
          color="textSecondary"
          disabled={index === 0}
          onPress={() => moveItem(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${label} down`}
          variant="plain"
          color="textSecondary"
          disabled={index === items.length - 1}
          onPress={() => moveItem(index, index + 1)}
        />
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
        onPressIn={drag}
        onPress={resetDragState}
        repeatable
        {...HANDLE_PROPS}
      />
    );

    return (
      <Card padding="none" style={[styles.card, isActive && { backgroundColor: colors.tint }]}>
        {renderItem(item, { moveButtons, dragHandle })}
      </Card>
    );
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={(item) => `${keyVersion}/${getKey(item)}/`}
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
});
