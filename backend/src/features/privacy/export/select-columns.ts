/** A Prisma `select` of the named columns. */
export function selectColumns<Column extends string>(
  ...columns: Column[]
): Record<NoInfer<Column>, true> {
  return Object.fromEntries(columns.map((column) => [column, true])) as Record<Column, true>;
}
