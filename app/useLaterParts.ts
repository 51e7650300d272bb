import { useEffect, useState } from 'react';

export type LaterParts = typeof import('./laterParts');

const RETRY_MS = 2000;

function loadLaterParts(): Promise<LaterParts> {
  return import('./laterParts');
}

/** Loads the gestures, the sheets and the other screens once the first frame is drawn. */
export function useLaterParts(): LaterParts | null {
  const [parts, setParts] = useState<LaterParts | null>(null);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function load(): void {
      loadLaterParts().then(setParts, (error: unknown) => {
        console.warn('Part of the app did not load. Trying again.', error);
        timer = setTimeout(load, RETRY_MS);
      });
    }
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(load);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return parts;
}
