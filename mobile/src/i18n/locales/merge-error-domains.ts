/** The sentences for one file of core/src/errors. */
interface ErrorDomain {
  codes: Record<string, string>;
  fields: Record<string, string>;
}

export function mergeErrorDomains(domains: ErrorDomain[]) {
  return {
    errors: Object.fromEntries(domains.flatMap(({ codes }) => Object.entries(codes))),
    fieldErrors: Object.fromEntries(domains.flatMap(({ fields }) => Object.entries(fields))),
  };
}
