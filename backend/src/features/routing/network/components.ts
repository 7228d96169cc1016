import type { Graph } from './network-data';

/**
 * The size of each state's strongly connected component, by Tarjan's algorithm. It keeps its own
 * call stack, since a road network is deeper than JavaScript's.
 */
export function getComponentSizes({ offsets, targets }: Graph): Int32Array {
  const stateCount = offsets.length - 1;
  const sizes = new Int32Array(stateCount);
  const visitOrders = new Int32Array(stateCount);
  const lowLinks = new Int32Array(stateCount);
  const nextLinks = offsets.slice();
  const unassignedStates: number[] = [];
  const callStack: number[] = [];
  let visitCount = 0;

  function enterState(state: number): void {
    visitCount++;
    visitOrders[state] = visitCount;
    lowLinks[state] = visitCount;
    unassignedStates.push(state);
    callStack.push(state);
  }

  function leaveState(state: number): void {
    callStack.pop();
    const parent = callStack.at(-1);
    if (parent !== undefined) lowLinks[parent] = Math.min(lowLinks[parent]!, lowLinks[state]!);
    if (lowLinks[state] !== visitOrders[state]) return;
    const members = unassignedStates.splice(unassignedStates.lastIndexOf(state));
    for (const member of members) sizes[member] = members.length;
  }

  for (let root = 0; root < stateCount; root++) {
    if (visitOrders[root] === 0) enterState(root);
    while (callStack.length > 0) {
      const state = callStack.at(-1)!;
      if (nextLinks[state] === offsets[state + 1]) {
        leaveState(state);
        continue;
      }
      const target = targets[nextLinks[state]!++]!;
      if (visitOrders[target] === 0) {
        enterState(target);
      } else if (sizes[target] === 0) {
        lowLinks[state] = Math.min(lowLinks[state]!, visitOrders[target]!);
      }
    }
  }
  return sizes;
}
