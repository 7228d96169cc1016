export type SeriesParams = {
  Series: { seriesId: string };
};
