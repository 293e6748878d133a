import { CRS, GridLayer, latLng, type Coords, type LatLng, type Point as Pixel } from 'leaflet';

import type { Marker, MarkerChanges, MarkerStyle } from '../messages';
import { createSharpCanvas, SPRITE_PX, type SpriteSheet } from './sprites';

const TILE_PX = 256;
const REACH_PX = SPRITE_PX / 2;

/** Where markers overlap, the more urgent one is on top. */
const STACKING: Record<MarkerStyle, number> = { landmark: 0, sighting: 1, terrain: 2, waiting: 2, due: 3, overdue: 4 };

/** `at` is the marker's pixel at zoom 0. */
type Placed = { marker: Marker; at: Pixel };
type Tile = { coords: Coords; pen: CanvasRenderingContext2D };

const project = (at: LatLng) => CRS.EPSG3857.latLngToPoint(at, 0);

/** Pixels at that zoom between two pixels at zoom 0, the short way round the world. */
function offset(from: { x: number; y: number }, to: Pixel, zoom: number) {
  const across = to.x - from.x;
  return { x: (across - TILE_PX * Math.round(across / TILE_PX)) * 2 ** zoom, y: (to.y - from.y) * 2 ** zoom };
}

function offsetFromMiddle({ x, y, z }: Coords, { at }: Placed) {
  const span = TILE_PX / 2 ** z;
  return offset({ x: (x + 0.5) * span, y: (y + 0.5) * span }, at, z);
}

function touches(coords: Coords, placed: Placed): boolean {
  const { x, y } = offsetFromMiddle(coords, placed);
  return Math.max(Math.abs(x), Math.abs(y)) < TILE_PX / 2 + REACH_PX;
}

/** Markers on canvas tiles. A change repaints only the tiles that it touches, and panning repaints none. */
export class MarkerLayer extends GridLayer {
  private readonly markers = new Map<string, Placed>();
  private readonly tiles = new Map<HTMLElement, Tile>();
  private spriteOf: SpriteSheet | undefined;

  constructor() {
    super({ tileSize: TILE_PX, pane: 'markerPane', keepBuffer: 0, updateWhenIdle: false, updateWhenZooming: false });
    this.on('tileunload', ({ tile }) => {
      this.tiles.delete(tile);
      // iOS caps the memory of all canvases together, and is slow to free one that still has a size.
      tile.width = 0;
    });
  }

  setSprites(spriteOf: SpriteSheet): void {
    this.spriteOf = spriteOf;
    this.tiles.forEach((tile) => this.paint(tile));
  }

  apply({ put, remove }: MarkerChanges): void {
    const gone = [...remove, ...put.map(({ id }) => id)].flatMap((id) => this.markers.get(id) ?? []);
    const added = put.map((marker) => ({ marker, at: project(latLng(marker.lat, marker.lon)) }));
    gone.forEach(({ marker }) => this.markers.delete(marker.id));
    added.forEach((placed) => this.markers.set(placed.marker.id, placed));

    const changed = [...gone, ...added];
    this.tiles.forEach((tile) => {
      if (changed.some((placed) => touches(tile.coords, placed))) this.paint(tile);
    });
  }

  /** The id of the nearest pin or sighting within a thumb's reach. Of several on one spot, the one on top. */
  idAt(tap: LatLng, zoom: number): string | null {
    const from = project(tap);
    let nearest: { id: string | null; distance: number } = { id: null, distance: REACH_PX };
    for (const { marker, at } of this.bottomUp(({ marker }) => marker.style !== 'landmark')) {
      const { x, y } = offset(from, at, zoom);
      const distance = Math.hypot(x, y);
      if (distance <= nearest.distance) nearest = { id: marker.id, distance };
    }
    return nearest.id;
  }

  protected override createTile(coords: Coords): HTMLElement {
    const tile = { coords, pen: createSharpCanvas(TILE_PX) };
    this.tiles.set(tile.pen.canvas, tile);
    this.paint(tile);
    return tile.pen.canvas;
  }

  private bottomUp(isWanted: (placed: Placed) => boolean): Placed[] {
    return [...this.markers.values()].filter(isWanted).sort((a, b) => STACKING[a.marker.style] - STACKING[b.marker.style]);
  }

  private paint({ coords, pen }: Tile): void {
    if (!this.spriteOf) return;
    pen.clearRect(0, 0, TILE_PX, TILE_PX);
    for (const placed of this.bottomUp((candidate) => touches(coords, candidate))) {
      const { x, y } = offsetFromMiddle(coords, placed);
      const corner = TILE_PX / 2 - REACH_PX;
      pen.drawImage(this.spriteOf(placed.marker), Math.round(corner + x), Math.round(corner + y), SPRITE_PX, SPRITE_PX);
    }
  }
}
