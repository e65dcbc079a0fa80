import { useQuery } from '@tanstack/react-query';

import { useApplication, useStoreState } from '../../hooks/use-application';
import { useToday } from '../../hooks/use-today';
import { CHAT_USAGE_QUERY_KEY, fetchChatUsage } from '../../services/api/chat-api';

/** Returns the free messages left today, or null when they are unlimited or unknown. */
export function useRemainingMessages(): number | null {
  const { api } = useApplication();
  const isPremium = useStoreState('entitlement', (state) => state.isPremium);
  const canFetch = useStoreState('device', (state) => state.isOnline && state.isForeground);
  const today = useToday();
  const { data } = useQuery({
    queryKey: [CHAT_USAGE_QUERY_KEY, today],
    queryFn: () => fetchChatUsage(api),
    enabled: canFetch && !isPremium,
  });
  return isPremium ? null : (data?.remainingMessages ?? null);
}
