import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** The whole seconds until `endTime`. It reads the clock, because timers stop in the background. */
export function useCountdown(endTime: number): number {
  const [, setTickCount] = useState(0);
  const remainingSeconds = Math.max(0, Math.ceil((endTime - Date.now()) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setTickCount(count => count + 1), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning, endTime]);

  return remainingSeconds;
}
