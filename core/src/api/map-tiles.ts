import { array, number, object, string, type InferType } from '../schema';
import { defineEndpoint } from './endpoint';

/** From the most important to the least. */
export const ROAD_CLASSES = [
  'expressway',
  'highway',
  'arterial',
  'collector',
  'street',
  'service',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

/** The layers of a tile. A tile holds only the features that are worth drawing at its zoom. */
export const TILE_LAYERS = {
  /** Polygons around towns and localities, with no properties. They may overlap. */
  builtUp: 'built_up',
  /** Lines with `class` (a `RoadClass`) and an optional `name`. */
  roads: 'roads',
  /** Points with `name`, an optional `name_hi` and `rank`, from 1 (metropolis) to 6 (landmark). */
  places: 'places',
} as const;

/** A client enlarges the tiles of this zoom to show any closer view. */
export const MAX_TILE_ZOOM = 14;

const mapMetadataSchema = object({
  /** Changes whenever the tiles do. */
  version: string().required(),
  maxZoom: number().integer().required(),
  credits: array(object({ text: string().required(), url: string().required() })).required(),
});
export type MapMetadata = InferType<typeof mapMetadataSchema>;

export const mapTileEndpoints = {
  getMapMetadata: defineEndpoint({
    method: 'GET',
    path: '/map/metadata',
    summary: "Get the map's current version and the credits to show with it.",
    access: 'public',
    response: mapMetadataSchema,
  }),
  getMapTile: defineEndpoint({
    method: 'GET',
    path: '/map/tiles/:version/:z/:x/:y',
    summary: 'Get a Mapbox vector tile. `version` only separates cached copies of different maps.',
    access: 'public',
    file: {
      contentType: 'application/vnd.mapbox-vector-tile',
      cacheControl: 'public, max-age=86400',
    },
  }),
};
