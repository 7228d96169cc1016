import {
  ERROR_STATUSES,
  FIELD_ERROR_DESCRIPTIONS,
  type ErrorBody,
  type ErrorCode,
  type FieldErrorCode,
  type FieldErrors,
} from '@ekraah/core/errors';

/** A refusal that the client is told about. `message` is for developers; apps translate `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** A 422 for a field that passed its schema but breaks a rule that depends on other data. */
export function createFieldError(
  field: string,
  code: FieldErrorCode,
  description: string = FIELD_ERROR_DESCRIPTIONS[code],
): ApiError {
  return new ApiError('invalid_input', `${field} ${description}`, { [field]: code });
}

export function requireFound<Entity>(
  entity: Entity | null | undefined,
  description: string,
): Entity {
  if (entity === null || entity === undefined) {
    throw new ApiError('not_found', `${description} does not exist`);
  }
  return entity;
}
