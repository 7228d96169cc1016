// An example of the module that ADAPTERS_MODULE names. It keeps its books in memory, and every
// order is paid at once.

const orders = new Map();
const refundKeys = new Set();

export const sms = {
  async send() {},
};

export const payments = {
  async createOrder(bookingId, amountInr) {
    if (!orders.has(bookingId)) {
      orders.set(bookingId, {
        state: 'authorized',
        heldInr: amountInr,
        capturedInr: 0,
        refundedInr: 0,
      });
    }
    return { orderId: bookingId };
  },

  async status(orderId) {
    return { ...orders.get(orderId) };
  },

  async capture(orderId) {
    const order = orders.get(orderId);
    if (order.state === 'authorized')
      Object.assign(order, { state: 'captured', heldInr: 0, capturedInr: order.heldInr });
    return { ...order };
  },

  async release(orderId) {
    const order = orders.get(orderId);
    if (order.state === 'authorized') Object.assign(order, { state: 'released', heldInr: 0 });
    return { ...order };
  },

  async refund(orderId, amountInr, idempotencyKey) {
    if (refundKeys.has(idempotencyKey)) return;
    refundKeys.add(idempotencyKey);
    orders.get(orderId).refundedInr += amountInr;
  },

  async payout() {},
};
