import { ERROR_STATUSES } from '@ekraah/core/errors';

/** Lists the ways in which a response differs from its declaration, or from the error envelope. */
export function listResponseProblems(operation, { status, body }) {
  if (status >= 400) {
    return ERROR_STATUSES[body.error?.code] === status ? [] : ['has no matching error code'];
  }
  if (status !== (operation.status ?? 200)) return ['has an undeclared status'];
  if (operation.file) return Buffer.isBuffer(body) ? [] : ['is not a file'];
  if (!operation.response) return Object.keys(body).map((key) => `body.${key} is undeclared`);
  return [
    ...listInvalidFields(operation.response, body),
    ...listUndeclaredFields(operation.response.describe(), body, 'body'),
  ];
}

function listInvalidFields(schema, body) {
  try {
    schema.validateSync(body, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    return error.inner.map(({ path, message }) => `body.${path}: ${message}`);
  }
}

function listUndeclaredFields({ type, fields, innerType }, value, path) {
  if (Array.isArray(value) && innerType) {
    return value.flatMap((item) => listUndeclaredFields(innerType, item, `${path}[]`));
  }
  // An object that declares no field is free-form, as the sections of the data export are.
  if (type !== 'object' || !value || Object.keys(fields).length === 0) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    fields[key]
      ? listUndeclaredFields(fields[key], child, `${path}.${key}`)
      : [`${path}.${key} is undeclared`],
  );
}
