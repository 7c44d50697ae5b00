import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from './services-context';
import type { TaskControl } from './task-control';

/** A mutation with progress. The screen stays on while it runs, and unmounting aborts it. */
export function useTask<Input, Result>(runTask: (input: Input, control: TaskControl) => Promise<Result>) {
  const { screenWakeLock } = useServices();
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  const mutation = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (input: Input) => {
      controllerRef.current = new AbortController();
      setPercent(0);
      const reportProgress = (fraction: number) => setPercent(Math.floor(fraction * 100));
      const releaseWakeLock = screenWakeLock.acquireLock();
      return runTask(input, { signal: controllerRef.current.signal, reportProgress }).finally(releaseWakeLock);
    },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);
  return { ...mutation, percent, abort: () => controllerRef.current?.abort() };
}
