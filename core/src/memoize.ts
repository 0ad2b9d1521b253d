/** Caches the results of `compute` by `getKey`, for as long as the returned function lives. */
export function memoize<Input, Result>(
  compute: (input: Input) => Result,
  getKey: (input: Input) => unknown = (input) => input,
): (input: Input) => Result {
  const resultsByKey = new Map<unknown, Result>();
  return (input) => {
    const key = getKey(input);
    const result = resultsByKey.get(key) ?? compute(input);
    resultsByKey.set(key, result);
    return result;
  };
}
