import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { type ColorName, SPACING, useTheme } from '@/theme';

import { Card } from './Card';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  titleColor?: ColorName;
  /** `icon` and `leading` are decorative, and give way to large text. */
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. Only a row without `onPress` may hold a control here. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, description, titleColor, icon, leading, trailing, onPress }: ListRowProps) {
  const { hasLargeText } = useWindowLayout();
  const content = (
    <>
      {icon && !hasLargeText && <Icon name={icon} color={titleColor ?? 'accent'} />}
      {!hasLargeText && leading}
      <Column fill gap="none">
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
      {trailing === undefined && onPress ? <Icon name="chevron-right" color="outline" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Column>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Card padding="none">
        {Children.map(Children.toArray(children), (child, index) => (
          <Fragment>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  divider: { height: 1, marginHorizontal: 14 },
});
