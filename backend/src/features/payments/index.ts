export { addGatewayTimeouts } from './gateway-timeouts';
export { recordCapture, settleBooking, settleBookings } from './ledger';
export { reconcileDuePayments, reconcilePayment, type OrderState } from './reconciliation';
export {
  countPendingPayments,
  openPayment,
  RECONCILE_PAYMENT_JOB,
  requestReconciliation,
} from './reconciliation-queue';
export { scheduleRideEarnings } from './unpaid-earnings';
