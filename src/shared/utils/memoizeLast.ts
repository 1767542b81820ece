/** Like `useMemo`, but shared by all callers: it keeps the result for the latest arguments. */
export function memoizeLast<Args extends unknown[], Result>(
  computeResult: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last || last.args.some((argument, index) => argument !== args[index])) {
      last = { args, result: computeResult(...args) };
    }
    return last.result;
  };
}
