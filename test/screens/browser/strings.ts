import { readFileSync } from 'node:fs';

/** The string of an i18next `key`, as in `findRide:time.title`, in the `mobile` or `web` workspace. */
export function readString(key, { workspace, language }) {
  const [namespace, keyPath] = key.split(':');
  const fileName = namespace.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  const filePath = `../../../${workspace}/src/i18n/locales/${language}/${fileName}.json`;
  const strings = JSON.parse(readFileSync(new URL(filePath, import.meta.url), 'utf8'));
  const text = keyPath.split('.').reduce((group, name) => group?.[name], strings);
  if (typeof text !== 'string') throw new Error(`${workspace} has no string with the key ${key}`);
  return text;
}

/** Matches the string of `key`, with any value in its placeholders. */
export function readStringPattern(key, locale) {
  const literalParts = readString(key, locale)
    .split(/{{\w+}}/)
    .map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return new RegExp(literalParts.join('.+'));
}
