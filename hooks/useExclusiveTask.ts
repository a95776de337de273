import { useRef, useState } from 'react';

export interface ExclusiveTask {
  isRunning: boolean;
  /** Runs `task`, unless the previous one is still running. */
  runExclusive: (task: () => unknown) => Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that reflects `isRunning`.
  const isRunningRef = useRef(false);

  async function runExclusive(task: () => unknown): Promise<void> {
    if (isRunningRef.current) return;
    const result = task();
    if (!(result instanceof Promise)) return;

    isRunningRef.current = true;
    setIsRunning(true);
    await result.finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runExclusive };
}
