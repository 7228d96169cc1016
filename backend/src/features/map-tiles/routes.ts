import { mapTileEndpoints } from '@ekraah/core/api/map-tiles';
import { defineRoute } from '../../lib/feature';
import { parseTileAddress } from './tile-address';
import { getMapMetadata, getTile } from './tiles';

export const mapTileRoutes = [
  defineRoute(mapTileEndpoints.getMapMetadata, getMapMetadata),
  defineRoute(mapTileEndpoints.getMapTile, (context, { params }) =>
    getTile(context, parseTileAddress(params)),
  ),
];
