import { ArraySchema, ObjectSchema, type AnySchema, type SchemaDescription } from 'yup';

export type JsonSchema = Record<string, unknown>;

// JSON Schema names a limit after the type that it applies to.
const LIMIT_KEYWORDS: Partial<Record<string, Record<string, string>>> = {
  number: { min: 'minimum', max: 'maximum', more: 'exclusiveMinimum' },
  string: { min: 'minLength', max: 'maxLength' },
  array: { min: 'minItems', max: 'maxItems' },
};

/** Converts one level of a yup schema. `convertChild` converts each of its fields or its items. */
export function toJsonSchema(
  schema: AnySchema,
  convertChild: (child: AnySchema) => JsonSchema,
): JsonSchema {
  const description = schema.describe();
  const { nullable, oneOf, meta, tests } = description;
  const type = tests.some((test) => test.name === 'integer') ? 'integer' : description.type;
  const jsonSchema: JsonSchema = {
    type: nullable ? [type, 'null'] : type,
    ...meta,
    ...getLimits(description),
  };

  if (oneOf.length > 0) jsonSchema.enum = nullable ? [...oneOf, null] : oneOf;
  if (schema instanceof ArraySchema) jsonSchema.items = convertChild(schema.innerType as AnySchema);
  if (schema instanceof ObjectSchema) {
    const fields = listFields(schema);
    jsonSchema.properties = Object.fromEntries(
      fields.map((field) => [field.name, convertChild(field.schema)]),
    );
    jsonSchema.required = fields.filter((field) => field.isRequired).map((field) => field.name);
  }
  return jsonSchema;
}

export function listFields(objectSchema: AnySchema | undefined) {
  if (!(objectSchema instanceof ObjectSchema)) return [];
  return Object.entries(objectSchema.fields as Record<string, AnySchema>).map(([name, schema]) => ({
    name,
    schema,
    isRequired: !schema.spec.optional,
  }));
}

function getLimits({ type, tests }: SchemaDescription): JsonSchema {
  const limits: JsonSchema = {};
  for (const [name, value] of tests.flatMap((test) => Object.entries(test.params ?? {}))) {
    const keyword = LIMIT_KEYWORDS[type]?.[name];
    if (keyword) limits[keyword] = value;
  }
  return limits;
}
