interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** `query`, but without data until `dependency` has data too. */
export function combineQueries<Data>(query: Query<Data>, dependency: Query<unknown>): Query<Data> {
  return {
    data: dependency.data === undefined ? undefined : query.data,
    error: query.error ?? dependency.error,
    refetch: () => Promise.all([query.refetch(), dependency.refetch()]),
  };
}
