import { type ReactElement, type ReactNode, useReducer } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { ReorderableCard, type ReorderControls } from './ReorderableCard';

const DRAG_ACTIVATION_DISTANCE = 10;

/** While `renderItem` and `onMove` are stable, an edit renders only the cards that it changes. */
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
  // The library clears its drag state only when the keys change. After a drag that moves nothing, or a tap on a handle,
  // that state would block the rows, so new keys are issued.
  const [keyVersion, resetDragState] = useReducer((version: number) => version + 1, 0);

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={(item) => `${keyVersion}/${getKey(item)}/`}
      renderItem={({ item, drag, isActive }) => (
        <ReorderableCard
          item={item}
          label={getLabel(item)}
          index={items.indexOf(item)}
          isLast={item === items.at(-1)}
          isDragged={isActive}
          renderItem={renderItem}
          onMove={onMove}
          onDragStart={drag}
          onHandleTap={resetDragState}
        />
      )}
      onDragEnd={({ from, to }) => (from === to ? resetDragState() : onMove(from, to))}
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
});
