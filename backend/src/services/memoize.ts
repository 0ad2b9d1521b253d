/** Caches the results of `compute` for as long as the returned function lives. */
export function memoize<Value>(compute: (key: string) => Value): (key: string) => Value {
  const valuesByKey = new Map<string, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? compute(key);
    valuesByKey.set(key, value);
    return value;
  };
}
