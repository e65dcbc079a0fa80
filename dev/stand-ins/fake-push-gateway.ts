import type { PushGateway, PushMessage } from '../../src/services/notifications/push-gateway';

export interface FakePushGateway extends PushGateway {
  /** The dev API lists what it has pushed to this token at GET /dev/push?token=. */
  token: string;
  calls: ('register' | 'unregister')[];
  emitMessage(message: PushMessage): void;
  changeToken(token: string): void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Stands in for APNs and FCM: it records calls, and emits quotes on demand. */
export function createFakePushGateway(token: string): FakePushGateway {
  const messageListeners = new Set<(message: PushMessage) => void>();
  const tokenListeners = new Set<(token: string) => void>();

  const gateway: FakePushGateway = {
    token,
    calls: [],
    async register() {
      gateway.calls.push('register');
      return gateway.token;
    },
    unregister: async () => void gateway.calls.push('unregister'),
    onMessage: (listener) => addListener(messageListeners, listener),
    onTokenChange: (listener) => addListener(tokenListeners, listener),
    emitMessage: (message) => messageListeners.forEach((listener) => listener(message)),
    changeToken(nextToken) {
      gateway.token = nextToken;
      tokenListeners.forEach((listener) => listener(nextToken));
    },
  };
  return gateway;
}
