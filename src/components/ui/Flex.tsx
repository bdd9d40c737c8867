import { type FlexStyle, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'sm', align, justify, fill, style, ...props }: FlexProps) {
  const layout = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

/** Set `wrap` wherever the children might not fit on one line at a large text size. */
export function Row({ align = 'center', wrap, style, ...props }: FlexProps & { wrap?: boolean }) {
  return (
    <Column align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} {...props} />
  );
}
