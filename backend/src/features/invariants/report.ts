import { CommandError } from '../../lib/command';

export interface Violation {
  /** The statement that should have been true. */
  invariant: string;
  /** The row that breaks it, such as `booking <id>`. */
  subject: string;
}

export interface InvariantReport {
  violations: Violation[];
  checkedPaymentCount: number;
  /** Payments with a gateway call still to make. They are not compared with the gateway. */
  pendingPaymentCount: number;
  pendingPayoutCount: number;
}

/** Prints the result of a command, and throws if an invariant is violated. */
export function printInvariantReport(report: InvariantReport): void {
  console.log(`Payments compared with the gateway: ${report.checkedPaymentCount}`);
  console.log(`Payments in progress: ${report.pendingPaymentCount}`);
  console.log(`Payouts in progress: ${report.pendingPayoutCount}`);
  console.log(`Violations: ${report.violations.length}`);
  if (report.violations.length === 0) return;
  throw new CommandError(
    report.violations
      .map(({ invariant, subject }) => `${subject} violates: ${invariant}`)
      .join('\n'),
  );
}
