import { createSession } from '@ekraah/backend/features/auth';
import type { Context } from '@ekraah/backend/lib/context';
import type { Endpoint, ResponseOf } from '@ekraah/core/api/endpoint';
import { getNextPayoutTime } from '@ekraah/core/bookings';
import { addMilliseconds, DAY_MS, parseIndiaDateTime, toIndiaDate } from '@ekraah/core/time';
import { callEndpoint, type EndpointRequest } from '../api/client';
import type { DevClock } from '../stand-ins/dev-clock';
import type { TestAccount } from '../test-logins/accounts';
import { findOrCreateUser } from '../test-logins/provisioning';

/** A signed-in user of the real API. */
export interface SampleUser {
  id: string;
  token: string;
  callApi<E extends Endpoint>(endpoint: E, request?: EndpointRequest<E>): Promise<ResponseOf<E>>;
}

/** What each topic of the sample data works with: users of the API, and control of the clock. */
export class Seeder {
  /** The time at which seeding began, and to which the clock returns. */
  readonly startTime: Date;
  private readonly usersByAuthId = new Map<string, SampleUser>();

  constructor(
    readonly context: Context,
    private readonly clock: DevClock,
    private readonly runSweep: () => Promise<void>,
  ) {
    this.startTime = clock.now();
  }

  /** The instant of an Indian `timeOfDay` (HH:mm), `dayOffset` days from `startTime`. */
  getRelativeTime(dayOffset: number, timeOfDay: string): Date {
    const date = toIndiaDate(addMilliseconds(this.startTime, dayOffset * DAY_MS));
    return parseIndiaDateTime(date, timeOfDay);
  }

  /**
   * Sets the clock of the whole backend, since a job that read the present would expire a booking
   * made in the past. It stops at each weekly payout on the way, so that payouts get their dates.
   */
  async setTime(time: Date): Promise<void> {
    let payoutTime = getNextPayoutTime(this.clock.now());
    for (; payoutTime <= time; payoutTime = getNextPayoutTime(payoutTime)) {
      await this.clock.setTime(payoutTime.toISOString());
      await this.runSweep();
    }
    await this.clock.setTime(time.toISOString());
  }

  /** Creates the account if it does not exist. */
  async signIn(account: TestAccount): Promise<SampleUser> {
    const signedInUser = this.usersByAuthId.get(account.claims.sub);
    if (signedInUser) return signedInUser;

    const { id } = await findOrCreateUser(this.context, account);
    const token = await createSession(this.context, id);
    const user: SampleUser = {
      id,
      token,
      callApi: (endpoint, request) =>
        callEndpoint(this.context.config.publicUrl, endpoint, { ...request, token }),
    };
    this.usersByAuthId.set(account.claims.sub, user);
    return user;
  }
}
