import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getComponentSizes } from '../network/components';
import { buildHierarchy } from './contraction';
import { HierarchySearch } from './hierarchy-search';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };

/** Graphs with loops, parallel links, free links and unreachable states. */
const graphArbitrary = fc.integer({ min: 1, max: 30 }).chain((stateCount) => {
  const link = fc.record({ target: fc.nat(stateCount - 1), costMs: fc.nat(50) });
  return fc.array(fc.array(link, { maxLength: 4 }), {
    minLength: stateCount,
    maxLength: stateCount,
  });
});

function toGraph(linksByState) {
  const offsets = [0];
  for (const links of linksByState) offsets.push(offsets.at(-1) + links.length);
  return {
    offsets: Int32Array.from(offsets),
    targets: Int32Array.from(linksByState.flat(), ({ target }) => target),
    costsMs: Int32Array.from(linksByState.flat(), ({ costMs }) => costMs),
  };
}

function runDijkstra(linksByState, source) {
  const costs = linksByState.map((_links, state) => (state === source ? 0 : Infinity));
  const unsettled = new Set(linksByState.keys());
  while (unsettled.size > 0) {
    const state = [...unsettled].reduce((a, b) => (costs[b] < costs[a] ? b : a));
    unsettled.delete(state);
    for (const { target, costMs } of linksByState[state]) {
      costs[target] = Math.min(costs[target], costs[state] + costMs);
    }
  }
  return costs;
}

function findAllCosts(linksByState) {
  return linksByState.map((_links, source) => runDijkstra(linksByState, source));
}

/** The cost of walking `states` in the original graph. A missing link costs `Infinity`. */
function sumPathCost(linksByState, states) {
  return states.slice(1).reduce((sum, state, index) => {
    const links = linksByState[states[index]].filter(({ target }) => target === state);
    return sum + Math.min(...links.map(({ costMs }) => costMs));
  }, 0);
}

it("finds a path as cheap as Dijkstra's between every two states", () => {
  fc.assert(
    fc.property(graphArbitrary, (linksByState) => {
      const search = new HierarchySearch(buildHierarchy(toGraph(linksByState)));
      const states = [...linksByState.keys()];
      const costs = states.map((source) =>
        states.map((target) => {
          const path = search.findPath(
            [{ state: source, costMs: 0 }],
            [{ state: target, costMs: 0 }],
          );
          const isComplete = path?.states[0] === source && path.states.at(-1) === target;
          return isComplete ? sumPathCost(linksByState, path.states) : Infinity;
        }),
      );
      expect(costs).toEqual(findAllCosts(linksByState));
    }),
    PROPERTY_OPTIONS,
  );
});

it('finds the cheapest pair among several sources and targets', () => {
  const terminalsArbitrary = fc.array(fc.record({ state: fc.nat(), costMs: fc.nat(100) }), {
    maxLength: 3,
  });
  fc.assert(
    fc.property(graphArbitrary, terminalsArbitrary, terminalsArbitrary, (linksByState, ...ends) => {
      const [sources, targets] = ends.map((terminals) =>
        terminals.map(({ state, costMs }) => ({ state: state % linksByState.length, costMs })),
      );
      const costs = findAllCosts(linksByState);
      const pairCosts = sources.flatMap((source) =>
        targets.map((target) => source.costMs + costs[source.state][target.state] + target.costMs),
      );
      const search = new HierarchySearch(buildHierarchy(toGraph(linksByState)));
      expect(search.findPath(sources, targets)?.costMs ?? Infinity).toBe(Math.min(...pairCosts));
    }),
    PROPERTY_OPTIONS,
  );
});

it('sizes each component as the number of states that reach each other', () => {
  fc.assert(
    fc.property(graphArbitrary, (linksByState) => {
      const costs = findAllCosts(linksByState);
      const expected = costs.map(
        (row, source) =>
          row.filter((cost, target) => cost + costs[target][source] < Infinity).length,
      );
      expect([...getComponentSizes(toGraph(linksByState))]).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});
