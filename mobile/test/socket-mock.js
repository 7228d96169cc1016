import { EventEmitter } from 'node:events';
import { jest } from '@jest/globals';

/** A socket that never connects. */
export function io() {
  return Object.assign(new EventEmitter(), { connect: jest.fn(), disconnect: jest.fn() });
}
