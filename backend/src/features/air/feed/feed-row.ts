/** One pollutant at one station, with its values as the file spells them. */
export interface FeedRow {
  /** The row's position in the file, for error messages. */
  location: string;
  station: string;
  lastUpdate: string;
  latitude: string;
  longitude: string;
  average: string;
}
