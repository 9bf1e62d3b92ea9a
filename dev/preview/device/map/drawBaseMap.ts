import type { ZoomTransform } from 'd3-zoom';
import { TILE_PIXEL_RATIO } from './createStreetTile';
import mapData from './mapData.json';
import type { MapPalette } from '@/theme';
import type { Point } from './projection';

export interface MapScene {
  width: number;
  height: number;
  transform: ZoomTransform;
  palette: MapPalette;
  streetTile: HTMLCanvasElement;
  /** Marker positions in pixels, which town names keep clear of. */
  markerPoints: Point[];
}

// Scales are in pixels per degree of longitude.
const MIN_STREET_SCALE = 160;
const MIN_TOWN_SCALE = 260;
const STREET_ROTATION_DEGREES = -11;
/** Keeps a name whole, and clear of the status bar and the floating buttons. */
const LABEL_MARGIN = { x: 48, top: 116 };
const CITY_CLEARANCE = { x: 52, y: 26 };
const TOWN_CLEARANCE = { x: 130, y: 90 };

const ITALY_PATH = new Path2D(mapData.italy);
const ABROAD_PATH = new Path2D(mapData.neighbours + mapData.abroad);

function drawLand(
  context: CanvasRenderingContext2D,
  { transform, palette }: MapScene,
): void {
  context.lineWidth = 1 / transform.k;
  context.strokeStyle = palette.boundary;
  context.fillStyle = palette.land;
  context.fill(ABROAD_PATH);
  context.stroke(ABROAD_PATH);
  context.fill(ITALY_PATH);
  context.stroke(ITALY_PATH);
}

function drawStreets(
  context: CanvasRenderingContext2D,
  { transform, streetTile }: MapScene,
): void {
  const pattern = context.createPattern(streetTile, 'repeat');
  if (!pattern) {
    throw new Error('streetTile is not a usable pattern');
  }
  // The tile halves at each doubling of the scale, which keeps blocks at a similar size on screen.
  const zoomLevelScale = 2 ** Math.ceil(Math.log2(transform.k));
  pattern.setTransform(
    new DOMMatrix()
      .translate(12, -47)
      .rotate(STREET_ROTATION_DEGREES)
      .scale(1 / (zoomLevelScale * TILE_PIXEL_RATIO)),
  );
  context.fillStyle = pattern;
  context.fill(ABROAD_PATH);
  context.fill(ITALY_PATH);
}

function drawLabels(context: CanvasRenderingContext2D, scene: MapScene): void {
  const { width, height, transform, palette, markerPoints } = scene;
  const labels =
    transform.k < MIN_TOWN_SCALE
      ? mapData.cities
      : [...mapData.cities, ...mapData.towns];
  const occupiedPoints: Point[] = [];
  Object.assign(context, {
    textAlign: 'center',
    lineJoin: 'round',
    lineWidth: 4,
    strokeStyle: palette.land,
    fillStyle: palette.label,
  });

  labels.forEach((label, index) => {
    const [x, y] = transform.apply([label.x, label.y]);
    const isCity = index < mapData.cities.length;
    const clearance = isCity ? CITY_CLEARANCE : TOWN_CLEARANCE;
    const isOutsideMargin =
      x < LABEL_MARGIN.x ||
      x > width - LABEL_MARGIN.x ||
      y < LABEL_MARGIN.top ||
      y > height;
    if (
      isOutsideMargin ||
      [...markerPoints, ...occupiedPoints].some(
        ([otherX, otherY]) =>
          Math.abs(otherX - x) < clearance.x &&
          Math.abs(otherY - y) < clearance.y,
      )
    ) {
      return;
    }
    context.font = isCity
      ? '12px Inter-SemiBold, sans-serif'
      : '10px Inter-Medium, sans-serif';
    context.strokeText(label.name, x, y);
    context.fillText(label.name, x, y);
    occupiedPoints.push([x, y]);
  });
}

export function drawBaseMap(
  context: CanvasRenderingContext2D,
  scene: MapScene,
): void {
  const { width, height, transform, palette } = scene;
  context.fillStyle = palette.water;
  context.fillRect(0, 0, width, height);

  context.save();
  context.transform(transform.k, 0, 0, transform.k, transform.x, transform.y);
  drawLand(context, scene);
  if (transform.k >= MIN_STREET_SCALE) {
    drawStreets(context, scene);
  }
  context.restore();

  drawLabels(context, scene);
}
