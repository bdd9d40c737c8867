/** All colours are sRGB and reach the output without conversion. */
import { Vector3 } from '../math';

/** Returns the red, green and blue components, from 0 to 255, as x, y and z. */
function parseColor(hex: string): Vector3 {
  return new Vector3(...Buffer.from(hex.slice(1), 'hex'));
}

export const COLORS = {
  skin: parseColor('#EDC3A6'),
  skinShade: parseColor('#D39C83'),
  top: parseColor('#A5B8A1'),
  topShade: parseColor('#839A84'),
  leggings: parseColor('#728875'),
  leggingsShade: parseColor('#53685C'),
  hair: parseColor('#5E4034'),
  hairShade: parseColor('#3F2A25'),
  hairHighlight: parseColor('#805A47'),
  hairTie: parseColor('#C2979A'),
  hairTieShade: parseColor('#A6777E'),
  rimLight: parseColor('#FFF2E6'),
  shadow: parseColor('#54302F'),
};

export const STAGE_COLORS = { wall: '#F3EAE6', floor: '#EDE4DF', sun: '#F1DFD6', mat: '#C2979A', matEdge: '#A6777E' };
