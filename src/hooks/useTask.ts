import { useRef, useState } from 'react';
import { useServices } from './useServices';

interface Task {
  busy: boolean;
  /** Does nothing while the last run is under way. A failure is told to the user. */
  run: (work: () => Promise<unknown>) => void;
}

export function useTask(failureText: (error: unknown) => string): Task {
  const { notices } = useServices();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function run(work: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void work()
      .catch((error: unknown) => notices.tell(failureText(error)))
      .then(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { busy, run };
}
