/** Metro asset ids. */
export interface MovementAssets {
  video: number;
  still: number;
}
