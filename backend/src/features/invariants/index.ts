export { checkInvariants } from './check-invariants';
export { printInvariantReport } from './report';
