import { XMLParser } from 'fast-xml-parser';
import { CommandError } from '../../../lib/command';
import type { FeedRow } from './feed-row';

interface StationElement {
  id?: string;
  lastupdate?: string;
  latitude?: string;
  longitude?: string;
  Pollutant_Index?: { Avg?: string }[];
}

interface FeedDocument {
  AqIndex?: { Country?: { State?: { City?: { Station?: StationElement[] }[] }[] } };
}

const REPEATED_ELEMENTS = ['State', 'City', 'Station', 'Pollutant_Index'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- Decodes &#39;. Its successor needs a second package.
  htmlEntities: true,
  isArray: (elementName) => REPEATED_ELEMENTS.includes(elementName),
});

export function readXmlRows(text: string): FeedRow[] {
  // The parser accepts unclosed elements, so a partial download would give too low an AQI.
  if (!/<\/AqIndex\s*>/.test(text)) {
    throw new CommandError(
      'The XML has no closing </AqIndex> tag. It is truncated or not the air quality feed.',
    );
  }
  const states = parseDocument(text).AqIndex?.Country?.State ?? [];
  const stations = states
    .flatMap((state) => state.City ?? [])
    .flatMap((city) => city.Station ?? []);
  return stations.flatMap(
    ({
      id = '',
      lastupdate = '',
      latitude = '',
      longitude = '',
      Pollutant_Index: pollutants = [],
    }) =>
      pollutants.map(({ Avg: average = '' }) => ({
        location: `Station "${id}"`,
        station: id,
        lastUpdate: lastupdate,
        latitude,
        longitude,
        average,
      })),
  );
}

function parseDocument(text: string): FeedDocument {
  try {
    return parser.parse(text) as FeedDocument;
  } catch (error) {
    throw new CommandError(`The XML is malformed. ${String(error)}`);
  }
}
