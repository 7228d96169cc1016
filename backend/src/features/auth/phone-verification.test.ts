import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { getWrongOtp, receiveOtp, requestPhoneOtp } from '@ekraah/test/otp';
import { describe, expect, it } from 'vitest';
import { banPhones } from '.';
import { sendOtp } from '../otp';

const backend = await startTestBackend();

let phoneCount = 0;
const generatePhone = () => `+9197000${String(++phoneCount).padStart(5, '0')}`;
const signUp = () => backend.signIn({ sub: randomUUID() });

function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, () => operation()));
}

function countStatus(responses, status) {
  return responses.filter((response) => response.status === status).length;
}

async function startVerification(phone = generatePhone()) {
  const user = await signUp();
  const code = await requestPhoneOtp(backend, user, phone);
  const submitCode = (typedCode) => user.post('/auth/otp/verify', { phone, code: typedCode });
  return { user, phone, code, submitCode };
}

describe('POST /auth/otp', () => {
  it('rejects a number that is not an Indian mobile', async () => {
    const response = await (await signUp()).post('/auth/otp', { phone: '12345' });

    expect(response.body.error.fields).toEqual({ phone: 'invalid_phone' });
  });

  it("writes the SMS in the user's language", async () => {
    const user = await signUp();
    const phone = generatePhone();
    await user.patch('/me', { language: 'hi' });

    await requestPhoneOtp(backend, user, phone);

    expect(await backend.listSmsTexts(phone)).toEqual([expect.stringContaining('कोड')]);
  });

  it('stores neither the code nor the phone', async () => {
    const { user, phone, code } = await startVerification();

    const challenge = await backend.db.otpChallenge.findFirst({ where: { userId: user.id } });

    expect(challenge.codeHash).not.toContain(code);
    expect(challenge.phoneHash).not.toContain(phone.slice(3));
  });

  it('sends one user 10 codes an hour, across phones', async () => {
    const user = await signUp();

    const responses = await runConcurrently(14, () =>
      user.post('/auth/otp', { phone: generatePhone() }),
    );

    expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([10, 4]);
  });

  it('sends one phone 10 codes an hour, across users', async () => {
    const phone = generatePhone();
    const users = await runConcurrently(14, signUp);

    const responses = await Promise.all(users.map((user) => user.post('/auth/otp', { phone })));

    expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([10, 4]);
  });

  it('sends 20 codes a day', async () => {
    const user = await signUp();
    const phone = generatePhone();
    const sentCounts = [];

    for (let hour = 0; hour < 3; hour++) {
      const responses = await runConcurrently(10, () => user.post('/auth/otp', { phone }));
      sentCounts.push(countStatus(responses, 200));
      await backend.advanceClock(HOUR_MS);
    }

    expect(sentCounts).toEqual([10, 10, 0]);
  });

  it('deletes the record of a code after a day', async () => {
    const { user } = await startVerification();

    await backend.advanceClock(DAY_MS);

    expect(await backend.db.otpChallenge.count({ where: { userId: user.id } })).toBe(0);
  });

  it("refuses the emergency contact's number", async () => {
    const rider = await backend.createUser();

    const response = await rider.post('/auth/otp', { phone: rider.user.emergencyPhone });

    expect(response.body.error.fields).toEqual({ phone: 'emergency_phone' });
  });

  it('refuses a suspended user, whose old number would become free', async () => {
    const rider = await backend.createUser();
    await backend.db.user.update({
      where: { id: rider.id },
      data: { suspendedAt: await backend.getTime() },
    });

    const response = await rider.post('/auth/otp', { phone: generatePhone() });

    expect(response.body.error.code).toBe('account_suspended');
  });
});

describe('POST /auth/otp/verify', () => {
  it('verifies a number that is typed in two different forms', async () => {
    const user = await signUp();
    const code = await receiveOtp(backend, '+919876543210', () =>
      user.post('/auth/otp', { phone: '098765-43210' }),
    );

    const response = await user.post('/auth/otp/verify', { phone: '+91 98765 43210', code });

    expect(response.body).toMatchObject({ phone: '+919876543210', phoneVerified: true });
  });

  it('rejects a wrong code', async () => {
    const { code, submitCode } = await startVerification();

    const response = await submitCode(getWrongOtp(code));

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { code: 'otp_wrong' } } },
    });
  });

  it('rejects a code after 5 minutes', async () => {
    const { code, submitCode } = await startVerification();
    await backend.advanceClock(5 * MINUTE_MS);

    const response = await submitCode(code);

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { code: 'otp_expired' } } },
    });
  });

  it('accepts the right code on the fifth attempt', async () => {
    const { code, submitCode } = await startVerification();
    await runConcurrently(4, () => submitCode(getWrongOtp(code)));

    expect((await submitCode(code)).status).toBe(200);
  });

  it('rejects the right code after five wrong ones', async () => {
    const { code, submitCode } = await startVerification();
    await runConcurrently(5, () => submitCode(getWrongOtp(code)));

    expect((await submitCode(code)).body.error.fields).toEqual({ code: 'otp_attempts_exceeded' });
  });

  it('compares only five of many concurrent attempts', async () => {
    const { code, submitCode } = await startVerification();

    const responses = await runConcurrently(30, () => submitCode(getWrongOtp(code)));

    expect(responses.filter(({ body }) => body.error.fields.code === 'otp_wrong')).toHaveLength(5);
  });

  it('accepts only the latest code', async () => {
    const { user, phone, code, submitCode } = await startVerification();

    const latestCode = await requestPhoneOtp(backend, user, phone);

    expect((await submitCode(code)).status).toBe(422);
    expect((await submitCode(latestCode)).status).toBe(200);
  });

  it('accepts a code once', async () => {
    const { code, submitCode } = await startVerification();

    const responses = await runConcurrently(3, () => submitCode(code));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409]);
  });

  it('rejects a code for a phone that it was not sent to', async () => {
    const { user, code } = await startVerification();

    const response = await user.post('/auth/otp/verify', { phone: generatePhone(), code });

    expect(response.status).toBe(422);
  });

  it("rejects another user's code", async () => {
    const { phone, code } = await startVerification();

    const response = await (await signUp()).post('/auth/otp/verify', { phone, code });

    expect(response.status).toBe(422);
  });

  it('rejects a code that was sent for another purpose', async () => {
    const user = await signUp();
    const phone = generatePhone();
    const code = await receiveOtp(backend, phone, () =>
      sendOtp(backend.context, { userId: user.id, phone, purpose: 'payout_account' }),
    );

    expect((await user.post('/auth/otp/verify', { phone, code })).status).toBe(422);
  });

  it("refuses another account's phone", async () => {
    const owner = await backend.createUser();
    const { code, submitCode } = await startVerification(owner.user.phone);

    expect(await submitCode(code)).toMatchObject({
      status: 409,
      body: { error: { code: 'phone_in_use' } },
    });
  });

  it('refuses a banned phone', async () => {
    const { phone, code, submitCode } = await startVerification();
    await banPhones(backend.context, [phone]);

    expect(await submitCode(code)).toMatchObject({
      status: 403,
      body: { error: { code: 'phone_banned' } },
    });
  });
});
