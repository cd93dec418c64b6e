/** Computes the result once for each `key` object, and keeps it for as long as the object lives. */
export function memoizeByIdentity<Key extends object, Result extends NonNullable<unknown>>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const resultByKey = new WeakMap<Key, Result>();
  return (key) => {
    let result = resultByKey.get(key);
    if (result === undefined) {
      result = compute(key);
      resultByKey.set(key, result);
    }
    return result;
  };
}
