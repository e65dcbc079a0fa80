import { useStoreState } from './use-application';

export function useOpenTaskCount(): number {
  return useStoreState('tasks', (state) => state.openCount);
}
