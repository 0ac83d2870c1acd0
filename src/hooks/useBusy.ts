import { useState } from 'react';

/** Tells which of a screen's slow jobs is under way, so that it can show a spinner. */
export function useBusy<Job extends string>(): [
  Job | null,
  <Result>(job: Job, work: () => Promise<Result>) => Promise<Result>,
] {
  const [busy, setBusy] = useState<Job | null>(null);
  return [
    busy,
    (job, work) => {
      setBusy(job);
      return work().finally(() => setBusy(null));
    },
  ];
}
