import { pathToFileURL } from 'node:url';
import { CommandError, resolveUserPath } from '../lib/command';
import type { PaymentGateway } from './payment-gateway';
import type { SmsSender } from './sms-sender';

export interface OperatorAdapters {
  sms: SmsSender;
  payments: PaymentGateway;
}

const REQUIRED_METHODS: { [Name in keyof OperatorAdapters]: (keyof OperatorAdapters[Name])[] } = {
  sms: ['send'],
  payments: ['createOrder', 'status', 'capture', 'release', 'refund', 'payout'],
};

type UncheckedModule = Partial<Record<string, Record<string, unknown>>>;

/** Imports the module that `ADAPTERS_MODULE` names, and checks that it has every method. */
export async function loadAdapters(modulePath: string): Promise<OperatorAdapters> {
  const adaptersModule = await importModule(resolveUserPath(modulePath));
  const missingMethods = Object.entries(REQUIRED_METHODS).flatMap(([exportName, methodNames]) =>
    methodNames
      .filter(
        (methodName) =>
          typeof (adaptersModule as UncheckedModule)[exportName]?.[methodName] !== 'function',
      )
      .map((methodName) => `${exportName}.${methodName}`),
  );
  if (missingMethods.length > 0) {
    throw new CommandError(
      `ADAPTERS_MODULE (${modulePath}) does not export ${missingMethods.join(', ')}.`,
    );
  }
  return adaptersModule as OperatorAdapters;
}

async function importModule(absolutePath: string): Promise<unknown> {
  try {
    return await import(pathToFileURL(absolutePath).href);
  } catch (error) {
    throw new CommandError(`ADAPTERS_MODULE (${absolutePath}) cannot be loaded: ${String(error)}`);
  }
}
