import { useStoreState } from '../../hooks/use-application';

export function useCanSend(): boolean {
  const isOnline = useStoreState('device', (state) => state.isOnline);
  const hasPendingReply = useStoreState('chatReply', (state) => state.pendingReply !== null);
  return isOnline && !hasPendingReply;
}
