import { describe, expect, it } from 'vitest';
import { parseAirFeed } from './parse-feed';

const CSV = `city,station,last_update,latitude,longitude,pollutant_id,pollutant_max,pollutant_avg
Pune,"Hill Road, Pune",21-03-2027 14:00,18.5,73.8,PM10,310,142
Pune,"Hill Road, Pune",21-03-2027 14:00,18.5,73.8,NO2,90,61
Pune,"Hill Road, Pune",21-03-2027 14:00,18.5,73.8,CO,NA,NA
Pune,"Lake Road, Pune",21-03-2027 14:00,18.6,73.9,PM10,NA,NA
`;

const XML = `<?xml version="1.0"?>
<AqIndex><Country id="India"><State id="Maharashtra"><City id="Pune">
  <Station id="Hill Road, Pune" lastupdate="21-03-2027 14:00:00" latitude="18.5" longitude="73.8">
    <Pollutant_Index id="PM10" Max="310" Avg="142"/>
    <Pollutant_Index id="NO2" Max="90" Avg="61"/>
  </Station>
  <Station id="Lake Road, Pune" lastupdate="21-03-2027 14:00:00" latitude="18.6" longitude="73.9">
    <Pollutant_Index id="PM10" Max="NA" Avg="NA"/>
  </Station>
</City></State></Country></AqIndex>`;

const EXPECTED_READINGS = [
  {
    station: 'Hill Road, Pune',
    measuredAt: new Date('2027-03-21T14:00+05:30'),
    lat: 18.5,
    lng: 73.8,
    aqi: 142,
  },
];

const replaceTimestamp = (timestamp) => CSV.replaceAll('21-03-2027 14:00', timestamp);
const replaceDelimiter = (delimiter) => CSV.replace(/,(?! )/g, delimiter);

describe('accepted files', () => {
  it.each([
    ['the XML feed', XML],
    ['the CSV feed', CSV],
    ['CRLF line endings', CSV.replaceAll('\n', '\r\n')],
    ['tabs', replaceDelimiter('\t')],
    ['semicolons and decimal commas', replaceDelimiter(';').replace(/(\d)\.(\d)/g, '$1,$2')],
    ['title and empty rows', `Air quality, "live\n\n,,,\n${CSV},,,,,,,\nSource: CPCB\n`],
    [
      'retyped headings',
      CSV.replace('last_update', ' Last Update ').replace('pollutant_avg', 'AVG_VALUE'),
    ],
    ['a repeated header', CSV + CSV],
  ])('reads the largest average from %s', (_description, text) => {
    expect(parseAirFeed(text)).toEqual(EXPECTED_READINGS);
  });

  it.each([
    '21/03/2027 14:00',
    '3/21/27 2:00 PM',
    '21-03-27 14:00',
    '21-03-2027 14.00',
    '21.03.2027 14:00:00',
    '21-Mar-27 14:00',
    '"March 21, 2027 2:00 pm"',
    '2027-03-21 14:00:00',
    '2027-03-21T08:30:00Z',
    '46467.58333',
  ])('reads the timestamp %s', (timestamp) => {
    expect(parseAirFeed(replaceTimestamp(timestamp))).toEqual(EXPECTED_READINGS);
  });

  it("reads the feed's own hyphenated date as day first", () => {
    const [reading] = parseAirFeed(replaceTimestamp('01-02-2027 14:00'));

    expect(reading.measuredAt).toEqual(new Date('2027-02-01T14:00+05:30'));
  });

  it('reads an ambiguous date in the given order', () => {
    const [reading] = parseAirFeed(replaceTimestamp('01/02/2027 14:00'), 'month-first');

    expect(reading.measuredAt).toEqual(new Date('2027-01-02T14:00+05:30'));
  });
});

describe('rejected files', () => {
  it.each([
    [
      'an ambiguous date',
      replaceTimestamp('01/02/2027 14:00'),
      'Line 2: the last update "01/02/2027 14:00" is ambiguous',
    ],
    [
      'a date without a time',
      replaceTimestamp('21-03-2027'),
      'Line 2: the last update "21-03-2027" is not a date and time',
    ],
    ['a missing column', CSV.replace('latitude', 'lat'), 'No header row has the columns latitude.'],
    ['an average that is not a number', CSV.replace(',61', ',high'), 'Line 3: the average "high"'],
    [
      'swapped coordinates',
      CSV.replace('18.5,73.8', '73.8,18.5'),
      'Line 2: the position 73.8, 18.5 is outside India',
    ],
    ['an unquoted comma', CSV.replaceAll('"', ''), 'Line 2 has 9 cells, but the header has 8'],
    ['truncated XML', XML.slice(0, 300), 'It is truncated'],
    ['a header alone', CSV.split('\n')[0], 'The file holds no readings'],
  ])('names the cause of %s', (_description, text, expectedMessage) => {
    expect(() => parseAirFeed(text)).toThrow(expectedMessage);
  });
});
