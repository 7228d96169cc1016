import { expect, it } from 'vitest';
import { createChildContext, defineServerState } from './context';
import { createLogger } from './logger';

const getState = defineServerState(() => ({}));
const createContext = () => ({ logger: createLogger('silent'), serverStates: new Map() });

it("shares a server's state with its child contexts", () => {
  const context = createContext();

  expect(getState(createChildContext(context, {}))).toBe(getState(context));
});

it('gives each server its own state', () => {
  expect(getState(createContext())).not.toBe(getState(createContext()));
});
