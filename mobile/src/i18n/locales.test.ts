import { ERROR_STATUSES, FIELD_ERROR_DESCRIPTIONS } from '@ekraah/core/errors';
import { en } from './locales/en';
import { hi } from './locales/hi';

/** Replaces each string of a namespace with its sorted placeholder names. */
function toPlaceholderTree(node) {
  if (typeof node === 'string') return [...new Set(node.match(/(?<={{)\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, toPlaceholderTree(child)]),
  );
}

function listMissingKeys(expected, actual) {
  return Object.keys(expected).filter((key) => !actual[key]);
}

it.each(Object.keys(en))('has the same keys and placeholders in Hindi for %s', (namespace) => {
  expect(toPlaceholderTree(hi[namespace])).toEqual(toPlaceholderTree(en[namespace]));
});

it('has a sentence for every error code', () => {
  expect(listMissingKeys(ERROR_STATUSES, en.errors)).toEqual([]);
});

it('has a sentence for every field error code', () => {
  expect(listMissingKeys(FIELD_ERROR_DESCRIPTIONS, en.fieldErrors)).toEqual([]);
});
