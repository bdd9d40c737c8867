import * as balance from './balance';
import * as mobility from './mobility';
import * as pilates from './pilates';
import * as reformer from './reformer';
import * as strength from './strength';
import * as yoga from './yoga';
import type { Clip } from '../rig/format';

const STYLE_MODULES: Record<string, Record<string, Clip>> = { pilates, yoga, mobility, strength, balance, reformer };

/** Clips by the name of their style's directory. */
export const CLIPS_BY_STYLE = Object.fromEntries(
  Object.entries(STYLE_MODULES).map(([style, module]) => [style, Object.values(module)]),
);
export const CLIPS = Object.values(CLIPS_BY_STYLE).flat();

/** Each selector is a clip id or a style directory name. An empty list selects all clips. */
export function selectClips(selectors: string[]): Clip[] {
  if (selectors.length === 0) return CLIPS;
  return selectors.flatMap((selector) => {
    if (Object.hasOwn(CLIPS_BY_STYLE, selector)) return CLIPS_BY_STYLE[selector];
    const clip = CLIPS.find(({ id }) => id === selector);
    if (!clip) throw new Error(`Unknown clip id or style "${selector}"`);
    return clip;
  });
}
