const SMALL_STEP_INR = 5;
const LARGE_STEP_INR = 10;
const LARGE_STEP_FROM_INR = 200;

/** Reads a price as people type or paste it, such as "₹ 1,200" or "८०". Other text gives NaN. */
export function parsePrice(text: string): number {
  const digits = text
    .replace(/[₹,\s]/g, '')
    .replace(/[०-९]/g, (digit) => String('०१२३४५६७८९'.indexOf(digit)));
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** The next round price above (`direction` 1) or below (-1) `priceInr`, from 1 to `capInr`. */
export function stepPrice(priceInr: number, direction: 1 | -1, capInr: number): number {
  const stepInr = priceInr < LARGE_STEP_FROM_INR ? SMALL_STEP_INR : LARGE_STEP_INR;
  const roundToStep = direction === 1 ? Math.floor : Math.ceil;
  const nextInr = (roundToStep(priceInr / stepInr) + direction) * stepInr;
  return Math.min(capInr, Math.max(1, nextInr));
}
