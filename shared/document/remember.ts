/** Caches a pure function's latest results. The bound keeps a long-running server's memory flat. */
export function remember<Result extends NonNullable<unknown>>(
  size: number,
  compute: (key: string) => Result,
) {
  const results = new Map<string, Result>();
  return (key: string): Result => {
    const known = results.get(key);
    if (known !== undefined) return known;
    if (results.size >= size) results.delete(results.keys().next().value ?? "");
    const result = compute(key);
    results.set(key, result);
    return result;
  };
}
