import { setTimeout as sleep } from 'node:timers/promises';
import { requireSuccess } from './api-client';

const POLL_INTERVAL_MS = 20;

/** Runs `requestCode`, and returns the code in the next SMS to `phone`, which is in E.164 form. */
export async function receiveOtp(backend, phone, requestCode) {
  const earlierCount = (await backend.listSmsTexts(phone)).length;
  await requestCode();
  for (;;) {
    const text = (await backend.listSmsTexts(phone))[earlierCount];
    if (text) return /\d{6}/.exec(text)[0];
    await sleep(POLL_INTERVAL_MS);
  }
}

export function requestPhoneOtp(backend, user, phone) {
  return receiveOtp(backend, phone, () => requireSuccess(user.post('/auth/otp', { phone })));
}

export function getWrongOtp(code) {
  return code === '000000' ? '000001' : '000000';
}
