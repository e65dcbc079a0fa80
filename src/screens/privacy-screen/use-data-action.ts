import { useState } from 'react';

import { useStores } from '../../hooks/use-application';

interface DataAction {
  isBusy: boolean;
  run(): Promise<void>;
}

/** Runs `action` once at a time, and shows `failureMessage` if it rejects. */
export function useDataAction(action: () => Promise<void>, failureMessage: string): DataAction {
  const { toast } = useStores();
  const [isBusy, setIsBusy] = useState(false);

  async function run(): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    await action().catch(() => toast.show({ message: failureMessage }));
    setIsBusy(false);
  }

  return { isBusy, run };
}
