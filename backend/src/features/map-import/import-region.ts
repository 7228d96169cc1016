import path from 'node:path';
import { CommandError } from '../../lib/command';
import type { PrismaClient, Row } from '../../lib/database';
import { deriveBoardingPoints } from '../places';
import { buildNetworkData, canCarStopAt, RoadNetwork } from '../routing';
import { readExtract, type ProgressListener } from './read-extract';
import { replaceRegion } from './regions';

interface ImportOptions {
  filePath: string;
  /** Defaults to the file's name. A region that already has this name is replaced. */
  name?: string;
  importedAt: Date;
  onProgress?: ProgressListener;
}

/** Nothing is written until the whole file has been read, so a bad file leaves the old map. */
export async function importRegion(
  db: PrismaClient,
  {
    filePath,
    name = getDefaultName(filePath),
    importedAt,
    onProgress = () => undefined,
  }: ImportOptions,
): Promise<Row.MapRegion> {
  const extract = await readExtract(filePath, onProgress);
  const data = buildNetworkData(extract.roadData, (fraction) =>
    onProgress('Preparing routes', fraction),
  );
  if (!data) {
    throw new CommandError(
      `${filePath} holds no drivable roads in India. It may be truncated, or of another area.`,
    );
  }

  const network = new RoadNetwork(data);
  for (const place of extract.places) {
    // A town or locality is an area, whatever its centre happens to lie on.
    const isArea = place.kind === 'town' || place.kind === 'locality';
    place.canStop &&= isArea || canCarStopAt(network, place);
  }
  const places = [...extract.places, ...deriveBoardingPoints(listStoppableHighways(network))];

  onProgress('Saving', 0);
  const region = await replaceRegion(db, { name, importedAt, network, places });
  onProgress('Saving', 1);
  return region;
}

/** "Goa-latest.osm.pbf" and "goa-260101.osm.pbf" are both versions of the region "goa". */
function getDefaultName(filePath: string): string {
  return path.basename(filePath).replace(/(?<=.)(-latest|-\d{6})?(\.osm)?\.pbf$/i, '');
}

function* listStoppableHighways(network: RoadNetwork) {
  for (let edge = 0; edge < network.edgeCount; edge++) {
    const { roadClass, routeNumber, name, canStop, isLink } = network.getEdgeRoad(edge);
    const label = routeNumber ?? name;
    if (roadClass === 'highway' && canStop && !isLink && label !== null) {
      yield { name: label, points: network.getEdgePoints(edge) };
    }
  }
}
