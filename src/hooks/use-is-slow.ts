import { useEffect, useState } from 'react';

const SLOW_THRESHOLD_MS = 250;

/** Becomes true a moment after mounting, so that an indicator does not flash during a fast operation. */
export function useIsSlow(): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow;
}
