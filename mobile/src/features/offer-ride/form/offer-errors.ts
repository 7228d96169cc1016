import type { RideMode } from '@ekraah/core/entities';
import type { FieldErrors } from '@ekraah/core/errors';
import { createSchedule, findEndDateErrors, findNewScheduleErrors } from '@ekraah/core/recurrence';
import { findDepartureErrors, type ScheduledOffer } from '@ekraah/core/rides';
import { ApiError, showToast, translateError, translateFieldError } from '../../../services';

/** What the form saves: a new ride or series, or changes to an existing one. */
export type OfferTarget = { kind: 'new' } | { kind: 'ride' | 'series'; id: string };

interface DraftSchedule {
  departAt: Date;
  recurrence: ScheduledOffer['recurrence'];
  mode: RideMode;
}

/** The errors that the server would report, by the names of the draft's fields. */
export function findScheduleErrors(
  target: OfferTarget,
  { departAt, recurrence, mode }: DraftSchedule,
  now: Date,
): Partial<FieldErrors> {
  if (!recurrence) return findDepartureErrors(departAt, mode, now);
  if (recurrence.weekdays.length === 0) return { weekdays: 'no_series_dates' };
  const schedule = createSchedule(departAt, recurrence);
  if (target.kind === 'series') return findEndDateErrors(schedule, now);
  const errors = findNewScheduleErrors(schedule, mode, now);
  return {
    departAt: errors.departAt,
    weekdays: errors['recurrence.weekdays'],
    endDate: errors['recurrence.endDate'],
  };
}

export function showSaveError(error: Error): void {
  const [fieldErrorCode] = error instanceof ApiError ? Object.values(error.fields) : [];
  showToast(translateFieldError(fieldErrorCode) ?? translateError(error), { kind: 'error' });
}
