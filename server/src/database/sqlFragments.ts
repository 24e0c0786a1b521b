import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** `column = ANY(values)`: unlike `IN`, it takes one parameter and accepts an empty list. */
export function matchAny(
  column: string,
  values: readonly (string | number)[],
): RawBuilder<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = ANY(${values})`;
}

/** A jsonb parameter. The driver would otherwise send an array as a PostgreSQL array. */
export function toJsonb<Value>(value: Value): RawBuilder<Value> {
  return sql<Value>`${JSON.stringify(value)}::jsonb`;
}
