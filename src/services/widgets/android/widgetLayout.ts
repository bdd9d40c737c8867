import { clamp } from '@/utils/clamp';

/** Sizes are in dp. */
export interface WidgetFrame {
  width: number;
  height: number;
  /** The system's text size setting, where 1 is the default. */
  fontScale: number;
}

export interface WidgetLayout {
  padding: number;
  hasHeading: boolean;
  /** True when a card with the week and the streak stands beside the session. */
  hasCard: boolean;
  /** True when a tall widget without a card shows the week below the session. */
  hasWeekBelow: boolean;
  columnWidth: number;
  captionSize: number;
  /** The number of characters that fit beside the leaf when the streak is in the column. */
  maxStreakLabelLength: number;
  titleSize: number;
  titleLineHeight: number;
}

export const CARD_WIDTH = 148;
export const CARD_GAP = 10;
/** Includes the gap below the strip. */
export const WEEK_STRIP_HEIGHT = 45;
export const STREAK_ICON_GAP = 3;
export const MAX_TITLE_LINE_COUNT = 3;

const MIN_WIDTH_WITH_CARD = 296;
const MIN_HEIGHT_WITH_WEEK_BELOW = 200;
/** A shorter side than this selects the narrow padding. */
const MIN_REGULAR_SIDE = 140;
const MIN_TITLE_SIZE = 14;
const MAX_TITLE_SIZE = 26;
/** In multiples of the title's size. The longest titles wrap to three lines of this width. */
const TITLE_COLUMN_EM = 6.4;
const TITLE_LINE_EM = 1.15;
/** Android adds the font's padding above the first line and below the last. */
const TITLE_PADDING_EM = 0.3;
const CAPTION_SIZE = 12;
const MIN_CAPTION_SIZE = 10.5;
/** In multiples of the caption's size. "30 min · 40 steps" has this width. */
const CAPTION_COLUMN_EM = 8.5;
/** The average character width of "4,000-day streak", rounded up. */
const STREAK_CHARACTER_EM = 0.55;
const CAPTION_LINE_EM = 1.45;
/** A caption takes at most this share of the text's height, so that large text leaves room for the title. */
const MAX_CAPTION_HEIGHT_SHARE = 0.11;

/**
 * The widget is drawn once into an image, so nothing in it can scroll or reflow.
 * Text follows `fontScale` as far as the frame has room.
 */
export function calculateWidgetLayout({ width, height, fontScale }: WidgetFrame): WidgetLayout {
  const padding = Math.min(width, height) < MIN_REGULAR_SIDE ? 10 : 16;
  const hasHeading = height >= MIN_REGULAR_SIDE;
  const hasCard = width >= MIN_WIDTH_WITH_CARD;
  const hasWeekBelow = !hasCard && height >= MIN_HEIGHT_WITH_WEEK_BELOW;
  const textHeight = height - 2 * padding - (hasWeekBelow ? WEEK_STRIP_HEIGHT : 0);
  const columnWidth = width - 2 * padding - (hasCard ? CARD_WIDTH + CARD_GAP : 0);

  const captionSize = Math.max(
    MIN_CAPTION_SIZE,
    Math.min(CAPTION_SIZE * fontScale, columnWidth / CAPTION_COLUMN_EM, textHeight * MAX_CAPTION_HEIGHT_SHARE),
  );
  const streakTextWidth = columnWidth - captionSize - STREAK_ICON_GAP;
  // Below the title are the detail and the streak, or a detail of two lines.
  const captionLineCount = hasHeading ? 3 : 2;
  const titleHeight = textHeight - captionLineCount * captionSize * CAPTION_LINE_EM;
  const fittingTitleSize = titleHeight / (MAX_TITLE_LINE_COUNT * TITLE_LINE_EM + TITLE_PADDING_EM);
  const titleSize = clamp(Math.min(columnWidth / TITLE_COLUMN_EM, fittingTitleSize), MIN_TITLE_SIZE, MAX_TITLE_SIZE);

  return {
    padding,
    hasHeading,
    hasCard,
    hasWeekBelow,
    columnWidth,
    captionSize,
    maxStreakLabelLength: Math.floor(streakTextWidth / (captionSize * STREAK_CHARACTER_EM)),
    titleSize,
    titleLineHeight: titleSize * TITLE_LINE_EM,
  };
}
