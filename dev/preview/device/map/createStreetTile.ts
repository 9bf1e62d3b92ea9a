import { getDrawingContext } from '../canvas';
import type { MapPalette } from '@/theme';

export const TILE_SIZE = 900;
export const TILE_PIXEL_RATIO = 2;

// Every path leaves the tile where it enters on the opposite edge, so that tiles join without a seam.
const MINOR_STREETS = [
  ...[48, 152, 205, 318, 372, 470, 528, 640, 752, 860].map(x => `M${x} 0V900`),
  ...[36, 140, 196, 300, 352, 410, 520, 626, 684, 790, 846].map(
    y => `M0 ${y}H900`,
  ),
  'M152 168H318M470 575H640M690 250H860M240 710H372M584 300V520M810 520V790M98 626V846',
].join('');
const MAIN_STREETS =
  'M98 0V626M98 846V900M262 0V900M424 0V900M694 0V900M0 88H900M0 248H900M0 464H900M0 736H900';
const AVENUES =
  'M0 572C220 572 300 640 450 600S720 572 900 572M584 0V88L424 464L584 846V900';
const PARKS =
  'M474 144h106v100H474zM156 414l92-26l14 72H156zM756 630h100v102H756zM52 740h96v102H52z';
const RIVER = 'M180 0C180 120 330 190 350 330S300 520 250 640S180 800 180 900';

/** An invented street plan: the preview has no road data. */
export function createStreetTile(palette: MapPalette): HTMLCanvasElement {
  const sidePixels = TILE_SIZE * TILE_PIXEL_RATIO;
  const tile = Object.assign(document.createElement('canvas'), {
    width: sidePixels,
    height: sidePixels,
  });
  const context = getDrawingContext(tile);

  function strokePath(path: string, color: string, width: number): void {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(new Path2D(path));
  }

  context.scale(TILE_PIXEL_RATIO, TILE_PIXEL_RATIO);
  strokePath(MINOR_STREETS, palette.road, 2.5);
  context.fillStyle = palette.park;
  context.fill(new Path2D(PARKS));
  strokePath(RIVER, palette.water, 14);
  strokePath(MAIN_STREETS, palette.road, 6.5);
  strokePath(AVENUES, palette.road, 7.5);
  return tile;
}
