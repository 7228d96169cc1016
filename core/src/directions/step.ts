import { createEnumSchema, latLngSchema, number, object, string, type InferType } from '../schema';

export const MANEUVERS = [
  'depart',
  'continue',
  'slight_left',
  'slight_right',
  'left',
  'right',
  'sharp_left',
  'sharp_right',
  'u_turn',
  'roundabout',
  'via',
  'arrive',
] as const;
export type Maneuver = (typeof MANEUVERS)[number];

/** Compass points, clockwise from north. */
const HEADINGS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
type Heading = (typeof HEADINGS)[number];

const stepSchema = object({
  maneuver: createEnumSchema(MANEUVERS).required(),
  /** The road taken by the maneuver. */
  roadName: string().nullable().defined(),
  /** The place at which the maneuver happens. */
  placeName: string().nullable().defined(),
  /** The exit to take, counted from 1, when `maneuver` is `roundabout`. */
  exitNumber: number().integer().nullable().defined(),
  /** The direction of travel after the maneuver. */
  heading: createEnumSchema(HEADINGS).required(),
  position: latLngSchema,
  /** The distance from the start, on the scale of the route's `distanceKm`. */
  atKm: number().required(),
});
export type Step = InferType<typeof stepSchema>;

/** A step with its English instruction. */
export const describedStepSchema = stepSchema.shape({ text: string().required() });
export type DescribedStep = InferType<typeof describedStepSchema>;

export function getHeading(bearingDegrees: number): Heading {
  return HEADINGS[Math.round(bearingDegrees / 45) % HEADINGS.length] ?? 'north';
}
