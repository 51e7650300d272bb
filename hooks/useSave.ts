import { useState } from 'react';

import { useTapGuard } from './useTapGuard';

const CLOSED_ELSEWHERE = 'This task was just finished or removed somewhere else.';

export type Saving = { save(): void; tried: boolean; refusal: string | null };

/**
 * A sheet's Save. `valid` is null while the form has a problem, and `store` returns false when
 * the task was closed meanwhile. Either way the sheet stays, with what was typed.
 */
export function useSave<T>(
  valid: T | null,
  store: (value: T) => boolean,
  leave: () => void,
): Saving {
  const guard = useTapGuard();
  const [tried, setTried] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);

  function save(): void {
    setTried(true);
    if (valid === null) return;
    guard(() => (store(valid) ? leave() : setRefusal(CLOSED_ELSEWHERE)));
  }

  return { save, tried, refusal };
}
