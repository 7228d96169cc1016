import type { Place } from '../place';
import { splitDataLines, splitFields } from './map-file';

/** Parses the output of scripts/generate-towns.ts. */
export function parseTownsFile(text: string): Place[] {
  return splitDataLines(text).map((line) => {
    const [label = '', district, state, lat, lng, population, aliases = ''] = line.split('\t');
    const otherNames = splitFields(aliases, ';');
    const hasDistinctDistrict = district && district !== label && !otherNames.includes(district);
    return {
      lat: Number(lat),
      lng: Number(lng),
      kind: 'town',
      label,
      aliases: otherNames,
      area: hasDistinctDistrict ? [district, state].join(', ') : state,
      population: Number(population),
      canStop: true,
    };
  });
}
