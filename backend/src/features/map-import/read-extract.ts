import type { ImportedPlace } from '../places';
import type { RoadData } from '../routing';
import { NodeTable } from './node-table';
import type { ElementType, OsmElement } from './pbf/elements';
import { PbfFile } from './pbf/pbf-file';
import { PlaceCollector } from './place-collector';
import { RoadCollector } from './road-collector';

export type ProgressListener = (stage: string, fraction: number) => void;

interface Extract {
  roadData: RoadData;
  places: ImportedPlace[];
}

/**
 * Streams the file once to learn which nodes matter, then reads its node blocks again for their
 * positions. Memory therefore grows with the roads and places, and not with the file.
 */
export async function readExtract(path: string, onProgress: ProgressListener): Promise<Extract> {
  const file = await PbfFile.open(path);
  const roads = new RoadCollector();
  const places = new PlaceCollector();
  const blockOffsets: Record<ElementType, Set<number>> = {
    node: new Set(),
    way: new Set(),
    relation: new Set(),
  };

  async function rereadBlocks(
    stage: string,
    offsets: Set<number>,
    visitElement: (element: OsmElement) => void,
  ): Promise<void> {
    for (const [index, offset] of [...offsets].entries()) {
      (await file.readElements(offset)).elements.forEach(visitElement);
      onProgress(stage, (index + 1) / offsets.size);
    }
  }

  try {
    let offset = await file.readHeader();
    while (offset < file.sizeBytes) {
      const { elements, nextOffset } = await file.readElements(offset);
      for (const element of elements) {
        blockOffsets[element.type].add(offset);
        collectElement(element, roads, places);
      }
      offset = nextOffset;
      onProgress('Reading roads and places', offset / file.sizeBytes);
    }

    if (places.needsOutlineWays) {
      await rereadBlocks('Reading outlines', blockOffsets.way, (element) => {
        if (element.type === 'way') places.addOutlineWay(element);
      });
    }

    const nodes = new NodeTable(roads.nodeIds.getView(), places.nodeIds.getView());
    await rereadBlocks('Reading positions', blockOffsets.node, (element) => {
      if (element.type !== 'node') return;
      nodes.setPosition(element.id, { lat: element.lat, lng: element.lon });
    });
    return { roadData: roads.buildRoadData(nodes), places: places.buildPlaces(nodes) };
  } finally {
    await file.close();
  }
}

function collectElement(element: OsmElement, roads: RoadCollector, places: PlaceCollector): void {
  if (!element.tags) return;
  switch (element.type) {
    case 'node':
      roads.addNode(element.id, element.tags);
      places.addNode({ lat: element.lat, lng: element.lon }, element.tags);
      return;
    case 'way': {
      const road = roads.addWay(element);
      if (road) places.addStreet(element, road);
      else places.addArea(element);
      return;
    }
    case 'relation':
      roads.addRelation(element);
      places.addRelation(element);
  }
}
