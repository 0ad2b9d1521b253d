import type { TileSource } from '@crewstamp/backend/services/external/tileSource';
import type { TileCoordinates } from '@crewstamp/core';
import sharp from 'sharp';
import { deriveFraction } from '../seeding/random';

// All tiles share one unbounded coordinate system, whose unit is a pixel at REFERENCE_ZOOM.

const TILE_SIZE_PX = 256;
const REFERENCE_ZOOM = 16;
/** Lower zoom levels keep this level's scale, which bounds the number of blocks in a tile. */
const MIN_SCALED_ZOOM = 13;
const MIN_BUILDING_ZOOM = 15;
const BLOCK_SIZE = 96;
const BLOCKS_PER_AVENUE = 6;
/** More than `formatPoint` displaces a point. */
const MARGIN_BLOCK_COUNT = 3;
/** The latitude of the Liffey in Dublin, 53.3469° north. */
const RIVER_Y =
  (0.5 - Math.asinh(Math.tan((53.3469 * Math.PI) / 180)) / (2 * Math.PI)) *
  TILE_SIZE_PX *
  2 ** REFERENCE_ZOOM;

/** SVG path data, by layer. */
type Layers = Record<'parks' | 'districts' | 'buildings' | 'streets' | 'avenues', string>;

/** Displaces the grid point by sine waves, so that streets are not straight. */
function formatPoint(column: number, row: number): string {
  const x = column + 1.3 * Math.sin(row / 6.1 + column / 17) + 0.22 * Math.sin(column * 1.3);
  const y = row + 1.1 * Math.sin(column / 7.3 - row / 13) + 0.22 * Math.sin(row * 1.7);
  return `${(x * BLOCK_SIZE).toFixed(1)} ${(y * BLOCK_SIZE).toFixed(1)}`;
}

function traceArea(column: number, row: number, width: number, height: number): string {
  const [right, bottom] = [column + width, row + height];
  return `M${formatPoint(column, row)}L${formatPoint(right, row)}L${formatPoint(right, bottom)}L${formatPoint(column, bottom)}z`;
}

function traceBuildings(column: number, row: number): string {
  const plotOffsets = [0.13, 0.39, 0.65];
  const buildings = plotOffsets.flatMap((left) =>
    plotOffsets.map((top) => {
      const size = deriveFraction(`building:${column + left}:${row + top}`);
      return size < 0.22
        ? ''
        : traceArea(column + left, row + top, 0.15 + 0.09 * size, 0.25 - 0.07 * size);
    }),
  );
  return buildings.join('');
}

function addBlock(layers: Layers, column: number, row: number, zoom: number): void {
  const isLargePark = deriveFraction(`park:${column >> 1}:${row >> 1}`) < 0.05;
  const landUse = deriveFraction(`block:${column}:${row}`);
  if (isLargePark || landUse < 0.025) layers.parks += traceArea(column, row, 1, 1);
  else {
    if (landUse > 0.8) layers.districts += traceArea(column, row, 1, 1);
    if (zoom >= MIN_BUILDING_ZOOM) layers.buildings += traceBuildings(column, row);
  }

  const edges = [
    { lineIndex: row, end: formatPoint(column + 1, row) },
    { lineIndex: column, end: formatPoint(column, row + 1) },
  ];
  for (const { lineIndex, end } of edges) {
    const segment = `M${formatPoint(column, row)}L${end}`;
    const runsAlongRiver = lineIndex === row && Math.abs(row - RIVER_Y / BLOCK_SIZE) < 2;
    if (lineIndex % BLOCKS_PER_AVENUE === 0 && !runsAlongRiver) layers.avenues += segment;
    else if (deriveFraction(segment) > 0.18) layers.streets += segment;
  }
}

function traceRiver(columns: number[]): string {
  const points = columns.map(
    (column) => `${column * BLOCK_SIZE} ${RIVER_Y + 32 * Math.sin(column / 3.5)}`,
  );
  return `M${points.join('L')}`;
}

function listBlockIndexes(start: number, length: number): number[] {
  const firstIndex = Math.floor(start / BLOCK_SIZE) - MARGIN_BLOCK_COUNT;
  const count = Math.ceil(length / BLOCK_SIZE) + 2 * MARGIN_BLOCK_COUNT + 1;
  return Array.from({ length: count }, (_, index) => firstIndex + index);
}

function drawTile({ z, x, y }: TileCoordinates): Promise<Buffer> {
  const size = TILE_SIZE_PX * 2 ** (REFERENCE_ZOOM - Math.max(z, MIN_SCALED_ZOOM));
  const columns = listBlockIndexes(x * size, size);
  const layers: Layers = { parks: '', districts: '', buildings: '', streets: '', avenues: '' };
  for (const row of listBlockIndexes(y * size, size)) {
    for (const column of columns) addBlock(layers, column, row, z);
  }
  const river = traceRiver(columns);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}"
      viewBox="${x * size} ${y * size} ${size} ${size}" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="${layers.districts}" fill="#ebe3dc"/>
    <path d="${layers.parks}" fill="#cbe6b8"/>
    <path d="${layers.buildings}" fill="#dcd5cb" stroke="#cec5b9" stroke-width="0.6"/>
    <path d="${layers.streets}" stroke="#d6d1c8" stroke-width="10"/>
    <path d="${layers.streets}" stroke="#fff" stroke-width="8"/>
    <path d="${river}" stroke="#fff" stroke-width="72"/>
    <path d="${river}" stroke="#aad3df" stroke-width="52"/>
    <path d="${layers.avenues}" stroke="#e0c88c" stroke-width="17"/>
    <path d="${layers.avenues}" stroke="#fcecb8" stroke-width="14"/>
  </svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#f0ede6' }).png().toBuffer();
}

export const drawnTileSource: TileSource = { fetchTile: drawTile };

/** Uses `source` until its first failure and drawn tiles from then on, so that only the first requests wait for a timeout. */
export function addDrawnFallback(source: TileSource): TileSource {
  let currentSource = source;
  return {
    fetchTile: (tile) =>
      currentSource.fetchTile(tile).catch(() => {
        currentSource = drawnTileSource;
        return drawTile(tile);
      }),
  };
}
