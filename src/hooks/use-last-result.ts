import { useMemo } from 'react';

function rememberingLast<Input, Result>(work: (input: Input) => Result): (input: Input) => Result {
  let last: { input: Input; result: Result } | undefined;
  return (input) => (last = last && last.input === input ? last : { input, result: work(input) }).result;
}

/** `work`, done again only when its input changes. */
export function useLastResult<Input, Result>(work: (input: Input) => Result): (input: Input) => Result {
  return useMemo(() => rememberingLast(work), [work]);
}
