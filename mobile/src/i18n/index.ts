export * from './format-dates';
export * from './format-quantities';
export * from './format-rides';
export { i18n } from './instance';
export { LANGUAGE_NAMES } from './language-names';
