import { findUpcomingStep, isOffRoute } from '@ekraah/core/tracking';
import { buildShapeRoute, SHAPES, toShapePoint } from '@ekraah/test/route-shapes';
import { describe, expect, it } from 'vitest';

describe('findUpcomingStep', () => {
  const steps = [
    { maneuver: 'depart', atKm: 0 },
    { maneuver: 'left', atKm: 2 },
    { maneuver: 'arrive', atKm: 5 },
  ];

  it.each([
    [0, 'depart', 'immediate'],
    [0.3, 'left', 'far'],
    [1.6, 'left', 'near'],
    [1.95, 'left', 'immediate'],
    [2.01, 'arrive', 'far'],
    [5, 'arrive', 'immediate'],
  ])('at km %d gives %s, %s', (progressKm, maneuver, stage) => {
    expect(findUpcomingStep(steps, progressKm)).toMatchObject({ step: { maneuver }, stage });
  });
});

describe('isOffRoute', () => {
  it.each([
    ['streets', 0.03, false],
    ['streets', 0.2, true],
    ['corridors', 1, false],
    ['corridors', 2, true],
    ['direct', 2.5, false],
    ['direct', 3.5, true],
  ])('for a %s route at a gap of %d km is %s', (source, gapKm, expected) => {
    const route = { ...buildShapeRoute(SHAPES.straight), source };
    expect(isOffRoute(route, toShapePoint([10, gapKm]))).toBe(expected);
  });
});
