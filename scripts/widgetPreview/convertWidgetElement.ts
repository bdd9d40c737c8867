import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import {
  FlexWidget,
  type FlexWidgetProps,
  SvgWidget,
  type SvgWidgetProps,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';

/** Draws the widget's primitives as HTML. Flexbox approximates the LinearLayout that Android uses for them. */
export function convertWidgetElement({ type, props }: ReactElement): HTMLElement {
  if (type === FlexWidget) return convertFlex(props as FlexWidgetProps);
  if (type === TextWidget) return convertText(props as TextWidgetProps);
  if (type === SvgWidget) return convertSvg(props as SvgWidgetProps);
  return convertWidgetElement((type as (props: unknown) => ReactElement)(props));
}

function convertFlex({ style = {}, children }: FlexWidgetProps): HTMLElement {
  const { flex, flexGap, ...otherStyle } = style;
  const element = createBox({
    display: 'flex',
    flexDirection: 'column',
    flexGrow: String(flex ?? 0),
    gap: flexGap,
    ...otherStyle,
  });
  element.append(
    ...Children.toArray(children as ReactNode)
      .filter(isValidElement)
      .map(convertWidgetElement),
  );
  return element;
}

function convertText({ text, style }: TextWidgetProps): HTMLElement {
  // Android adds the font's own padding above and below a text.
  const element = createBox({ paddingBlock: style?.lineHeight ? '0.15em' : '0.09em', ...style });
  element.textContent = text;
  return element;
}

function convertSvg({ svg, style }: SvgWidgetProps): HTMLElement {
  return createBox({ backgroundImage: `url("data:image/svg+xml,${encodeURIComponent(svg)}")`, ...style });
}

function createBox(style: object): HTMLElement {
  const element = document.createElement('div');
  const declarations = Object.entries(style).map(([property, value]) => [property, toCssValue(value)]);
  Object.assign(element.style, { boxSizing: 'border-box', flexShrink: '0' }, Object.fromEntries(declarations));
  return element;
}

function toCssValue(value: unknown): unknown {
  if (value === 'match_parent') return '100%';
  return typeof value === 'number' ? `${value}px` : value;
}
