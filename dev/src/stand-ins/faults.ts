import type { Pool } from 'pg';
import type { FaultMode, Faults } from '../api/endpoints';
import { readSetting, writeSetting } from './settings-store';

const SETTING_KEY = 'faults';

/** The faults that the stand-ins show, for every process on the database. */
export class FaultInjector {
  constructor(private readonly pool: Pool) {}

  private async getFaults(): Promise<Faults> {
    return (await readSetting<Faults>(this.pool, SETTING_KEY, {})).value;
  }

  setFaults(faults: Faults): Promise<void> {
    return writeSetting(this.pool, SETTING_KEY, faults);
  }

  /** Runs one call to a stand-in under its current fault. */
  async runCall<Result>(
    service: 'gateway' | 'sms',
    operation: (faults: Faults) => Promise<Result>,
  ): Promise<Result> {
    const { probability = 1, ...configuredFaults } = await this.getFaults();
    const faults: Faults = Math.random() < probability ? configuredFaults : {};
    return applyFault(faults[service], () => operation(faults));
  }
}

async function applyFault<Result>(
  mode: FaultMode | undefined,
  operation: () => Promise<Result>,
): Promise<Result> {
  switch (mode) {
    case undefined:
      return operation();
    case 'timeout':
      return new Promise<never>(() => undefined);
    case 'fail':
      throw new Error('Injected fault: the call failed');
    case 'lose_response':
      await operation();
      throw new Error('Injected fault: the call succeeded, but its response was lost');
  }
}
