import {
  MAX_NAMED_PLACES,
  type SavedPlace,
  type SavedPlaceRequest,
} from '@ekraah/core/api/saved-places';
import { runTransaction, type Context, type DataContext } from '../../lib/context';
import { ApiError, createFieldError, requireFound } from '../../lib/errors';
import { lockUser } from '../users';

const SAVED_PLACE_SELECT = { id: true, kind: true, name: true, point: true } as const;

export function listSavedPlaces({ db }: DataContext, userId: string): Promise<SavedPlace[]> {
  return db.savedPlace.findMany({
    where: { userId },
    orderBy: [{ kind: 'asc' }, { id: 'asc' }],
    select: SAVED_PLACE_SELECT,
  });
}

export function addSavedPlace(
  context: Context,
  userId: string,
  request: SavedPlaceRequest,
): Promise<SavedPlace> {
  const { kind, point } = request;
  const name = kind === 'other' ? request.name : undefined;

  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockUser(transaction, userId);
    if (name === undefined) {
      await db.savedPlace.deleteMany({ where: { userId, kind } });
    } else {
      const places = await listSavedPlaces(transaction, userId);
      assertNameUnique(places, name);
      assertBelowLimit(places);
    }
    return db.savedPlace.create({
      data: { userId, kind, name, point },
      select: SAVED_PLACE_SELECT,
    });
  });
}

export function updateSavedPlace(
  context: Context,
  userId: string,
  placeId: string,
  changes: Partial<Pick<SavedPlaceRequest, 'name' | 'point'>>,
): Promise<SavedPlace> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    const places = await listSavedPlaces(transaction, userId);
    const place = requireFound(
      places.find(({ id }) => id === placeId),
      `Saved place ${placeId}`,
    );
    const name = place.kind === 'other' ? changes.name : undefined;
    const otherPlaces = places.filter((other) => other !== place);
    if (name !== undefined) assertNameUnique(otherPlaces, name);

    return transaction.db.savedPlace.update({
      where: { id: placeId },
      data: { name, point: changes.point },
      select: SAVED_PLACE_SELECT,
    });
  });
}

export function removeSavedPlace(context: Context, userId: string, placeId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    const { count } = await transaction.db.savedPlace.deleteMany({
      where: { id: placeId, userId },
    });
    if (count === 0) throw new ApiError('not_found', `Saved place ${placeId} does not exist`);
  });
}

function assertNameUnique(places: SavedPlace[], name: string): void {
  if (places.some((place) => place.name?.toLowerCase() === name.toLowerCase())) {
    throw createFieldError('name', 'duplicate_place_name');
  }
}

function assertBelowLimit(places: SavedPlace[]): void {
  if (places.filter(({ kind }) => kind === 'other').length >= MAX_NAMED_PLACES) {
    throw new ApiError(
      'too_many_saved_places',
      `A user has at most ${MAX_NAMED_PLACES} named places`,
    );
  }
}
