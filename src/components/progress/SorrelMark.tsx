import Svg, { Path } from 'react-native-svg';

/** One heart-shaped leaflet, with its tip near the origin. */
const LEAFLET_PATH = 'M0 -3 C-9 -11 -24 -20 -24 -33 C-24 -47 -6 -50 0 -39 C6 -50 24 -47 24 -33 C24 -20 9 -11 0 -3 Z';
const LEAFLET_ANGLES = [0, 120, 240];

export function SorrelMark({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="-50 -54 100 100">
      {LEAFLET_ANGLES.map((angle) => (
        <Path key={angle} d={LEAFLET_PATH} fill={color} transform={`rotate(${angle})`} />
      ))}
    </Svg>
  );
}
