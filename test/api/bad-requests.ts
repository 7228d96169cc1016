import fc from 'fast-check';
import {
  createNestedArray,
  listBoundaryValues,
  listIdValues,
  malformedValueArbitrary,
  OVERSIZED_TEXT,
  PATH_PARAMETERS,
} from './bad-values';

const HEADERS = [
  { Authorization: 'Bearer' },
  { Authorization: `Bearer ${'ÿ'.repeat(2000)}` },
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Type': 'multipart/form-data; boundary=' },
  { 'Content-Type': ';;' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'unknown' },
  { 'Idempotency-Key': 'ÿ'.repeat(255) },
  { 'Idempotency-Key': 'a'.repeat(5000) },
  { 'Accept-Language': '*;q=x,,', 'X-Forwarded-For': ':::', Origin: 'null', Range: 'bytes=9-1' },
];

/** A string is sent as it is, so these include what `JSON.stringify` cannot produce. */
function listBadBodies(validBody) {
  const json = JSON.stringify(validBody);
  return [
    undefined,
    null,
    [validBody],
    json.slice(0, -1),
    json.replace(/(?<=":)[\d.]+/g, 'NaN'),
    json.replace(/(?<=":)[\d.]+/g, '1e999'),
    '{"__proto__":{"id":1}}',
    { ...validBody, extra: createNestedArray(1000) },
    { ...validBody, extra: OVERSIZED_TEXT },
  ];
}

function listBadFiles(jpeg) {
  return [
    undefined,
    Buffer.alloc(0),
    jpeg.subarray(0, jpeg.length / 2),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    Buffer.alloc(10 * 1024 * 1024 + 1),
  ];
}

/** Lists every field of a schema at any depth, optional ones included, with its path in a request. */
function listFields(description, path) {
  const children = description.innerType
    ? { 0: description.innerType }
    : (description.fields ?? {});
  return Object.entries(children).flatMap(([key, child]) => [
    { path: [...path, key], description: child },
    ...listFields(child, [...path, key]),
  ]);
}

function replaceValue(container, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const child = replaceValue(container?.[key], remainingPath, value);
  return key === '0' ? [child] : { ...container, [key]: child };
}

/** For each part of the request that can be replaced, an arbitrary list of values to put there. */
function listMutations(operation, request, { knownIds, sampleSize }) {
  const pickValues = (path, values) => {
    const length = Math.min(sampleSize, values.length);
    return { path, values: fc.subarray(values, { minLength: length, maxLength: length }) };
  };

  const mutations = [pickValues(['headers'], operation.isSocketEvent ? [] : HEADERS)];
  if (operation.body) mutations.push(pickValues(['body'], listBadBodies(request.body)));
  if (operation.acceptsFile) mutations.push(pickValues(['file'], listBadFiles(request.file)));
  for (const name of Object.keys(request.params ?? {})) {
    const values = /id$/i.test(name) ? ['\0', ...listIdValues(knownIds)] : PATH_PARAMETERS;
    mutations.push(pickValues(['params', name], values));
  }

  const fields = ['query', 'body'].flatMap((part) =>
    operation[part] ? listFields(operation[part].describe(), [part]) : [],
  );
  for (const { path, description } of fields) {
    const validValue = path.reduce((value, key) => value?.[key], request);
    mutations.push(
      pickValues(path, listBoundaryValues(path.at(-1), description, validValue, knownIds)),
      { path, values: fc.tuple(malformedValueArbitrary, malformedValueArbitrary) },
    );
  }
  return mutations;
}

/** Returns copies of a valid request, each with one part replaced. The same seed gives the same. */
export function generateBadRequests(operation, validRequest, { seed, ...options }) {
  const mutations = listMutations(operation, validRequest, options);
  const [valueLists] = fc.sample(fc.tuple(...mutations.map(({ values }) => values)), {
    seed,
    numRuns: 1,
    unbiased: true,
  });
  return mutations.flatMap(({ path }, index) =>
    valueLists[index].map((value) => ({
      path: path.join('.'),
      value,
      request: replaceValue(validRequest, path, path[0] === 'query' ? toQueryText(value) : value),
    })),
  );
}

function toQueryText(value) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}
