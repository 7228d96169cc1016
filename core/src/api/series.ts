import { seriesSchema } from '../entities';
import {
  array,
  createEnumSchema,
  createPageSchema,
  dateSchema,
  idSchema,
  object,
  pageQuerySchema,
  timeOfDaySchema,
  timestampSchema,
  weekdaysSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';
import { offerInputSchema } from './rides';

const seriesDateSchema = object({
  date: dateSchema.required(),
  departAt: timestampSchema.required(),
  /** `planned` has no ride yet, `open` has one with no riders, and `booked` has seats held. */
  state: createEnumSchema(['planned', 'open', 'booked', 'skipped']).required(),
  rideId: idSchema.nullable().defined(),
});
export type SeriesDate = InferType<typeof seriesDateSchema>;

export const seriesEndpoints = {
  listSeries: defineEndpoint({
    method: 'GET',
    path: '/me/series',
    summary: "List the caller's series that have not ended, oldest first.",
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(seriesSchema),
  }),
  getSeries: defineEndpoint({
    method: 'GET',
    path: '/series/:id',
    summary: 'Get a series with its next eight weeks of dates.',
    access: 'owner',
    response: object({ series: seriesSchema, dates: array(seriesDateSchema).required() }),
  }),
  editSeries: defineEndpoint({
    method: 'PATCH',
    path: '/series/:id',
    summary: 'Edit a series, and its future rides on which nobody holds a seat.',
    access: 'owner',
    body: offerInputSchema
      .partial()
      .shape({ departTime: timeOfDaySchema, weekdays: weekdaysSchema, endDate: dateSchema }),
    response: seriesSchema,
  }),
  skipSeriesDate: defineEndpoint({
    method: 'POST',
    path: '/series/:id/skip',
    summary: 'Skip one date of a series permanently, whether or not its ride exists yet.',
    access: 'owner',
    body: object({ date: dateSchema.required() }),
  }),
  endSeries: defineEndpoint({
    method: 'POST',
    path: '/series/:id/end',
    summary: 'End a series, and cancel its future rides on which nobody holds a seat.',
    access: 'owner',
  }),
};
