/** The variable's trimmed value, or `defaultValue` if it is unset or blank. */
export function readEnvironmentVariable(name: string, defaultValue: string): string {
  // Expo's global declarations widen the values of `process.env` to `any` in this workspace.
  const environment: NodeJS.Dict<string> = process.env;
  return environment[name]?.trim() || defaultValue;
}
