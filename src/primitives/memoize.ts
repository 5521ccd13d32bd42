// Holds every minute of a day, and bounds the memory that unique inputs take.
const MAX_CACHE_SIZE = 2000;

/**
 * Caches the results of a pure function, for one pass over data in which inputs repeat. The
 * returned function retains its inputs, such as notes and labels, so it must not outlive the pass.
 */
export function memoizeFunction<Input, Result>(
  computeResult: (input: Input) => Result,
): (input: Input) => Result {
  const entries = new Map<Input, { result: Result }>();
  return (input) => {
    const entry = entries.get(input);
    if (entry) return entry.result;
    if (entries.size === MAX_CACHE_SIZE) entries.clear();
    const result = computeResult(input);
    entries.set(input, { result });
    return result;
  };
}
