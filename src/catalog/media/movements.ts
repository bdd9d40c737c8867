import { balanceAssets } from './generated/balance';
import { mobilityAssets } from './generated/mobility';
import { pilatesAssets } from './generated/pilates';
import { reformerAssets } from './generated/reformer';
import { strengthAssets } from './generated/strength';
import { yogaAssets } from './generated/yoga';

const ASSETS_BY_MOVEMENT_ID = new Map(
  [balanceAssets, mobilityAssets, pilatesAssets, reformerAssets, strengthAssets, yogaAssets].flatMap((assets) =>
    Object.entries(assets),
  ),
);

/** A silent 4:3 loop. A one-sided movement shows the left side. */
export function getMovementVideo(movementId: string): number | undefined {
  return ASSETS_BY_MOVEMENT_ID.get(movementId)?.video;
}

/** One frame of the movement's video, at the same size. */
export function getMovementStill(movementId: string): number | undefined {
  return ASSETS_BY_MOVEMENT_ID.get(movementId)?.still;
}
