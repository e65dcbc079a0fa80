import { getCalendars } from 'expo-localization';
import EventSource, { type EventSourceEvent } from 'react-native-sse';
import * as v from 'valibot';

import type { ContextMessage } from '../../core/chat';
import { createJsonSchema } from '../../core/json-schema';
import { appLifecycle } from '../app-lifecycle';
import type { ApiSchemas } from './api-client';
import { ApiError, parseErrorResponse } from './api-error';

// The server waits 60 s for the model's first text and 30 s for each later one. The timeouts are
// needed because react-native-sse reports nothing when a response ends without a final event.
const FIRST_EVENT_TIMEOUT_MS = 65_000;
const NEXT_EVENT_TIMEOUT_MS = 35_000;

const deltaSchema = createJsonSchema(v.object({ text: v.string() }));
const doneSchema = createJsonSchema(v.object({ crisis: v.boolean() }));
const errorBodySchema = createJsonSchema(v.unknown());

export interface ChatReplyRequest {
  apiUrl: string;
  headers: Record<string, string>;
  /** The server does not count a retry with the same `messageId` and `messages`. */
  messageId: string;
  messages: ContextMessage[];
  signal: AbortSignal;
  onText(fragment: string): void;
}

/** Posts the request exactly once. Rejects with ApiError, whose code is "stopped" on abort. */
export type StreamChatReply = (request: ChatReplyRequest) => Promise<{ isCrisis: boolean }>;

function openEventSource(request: ChatReplyRequest): EventSource<'delta' | 'done'> {
  const { apiUrl, headers, messageId, messages } = request;
  const [{ timeZone }] = getCalendars();
  const body: ApiSchemas['ChatRequest'] = { messageId, messages, timeZone };
  return new EventSource(`${apiUrl}/chat`, {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    timeoutBeforeConnection: 0,
    // Any other value posts the message again after the response has ended.
    pollingInterval: 0,
  });
}

function parseErrorBody(status: number, text: unknown): ApiError {
  return parseErrorResponse(status, v.safeParse(errorBodySchema, text).output);
}

/** Returns null for an HTTP error whose body is still arriving; it is reported again when done. */
function parseErrorEvent(event: EventSourceEvent<'error'>): ApiError | null {
  if ('data' in event) return parseErrorBody(200, event.data);
  if (event.type !== 'error' || event.xhrStatus < 400) {
    return new ApiError('unreachable', null, `/chat: the connection failed with ${event.type}.`);
  }
  const isComplete = event.xhrState === XMLHttpRequest.DONE;
  return isComplete ? parseErrorBody(event.xhrStatus, event.message) : null;
}

export const streamChatReply: StreamChatReply = async (request) => {
  const eventSource = openEventSource(request);
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let timeoutMs = FIRST_EVENT_TIMEOUT_MS;
  let unsubscribeFromLifecycle = (): void => {};

  try {
    return await new Promise((resolve, reject) => {
      const rejectWithCode = (code: string): void =>
        reject(new ApiError(code, null, `/chat: the stream ended with code ${code}.`));

      /** Time in the background does not count: the system may have suspended the request. */
      function restartTimeout(): void {
        clearTimeout(timeout);
        if (!appLifecycle.isForeground()) return;
        timeout = setTimeout(() => rejectWithCode('unreachable'), timeoutMs);
      }

      eventSource.addEventListener('delta', ({ data }) => {
        const delta = v.safeParse(deltaSchema, data);
        if (!delta.success) return rejectWithCode('invalid_response');
        timeoutMs = NEXT_EVENT_TIMEOUT_MS;
        restartTimeout();
        request.onText(delta.output.text);
      });
      eventSource.addEventListener('done', ({ data }) => {
        const done = v.safeParse(doneSchema, data);
        if (done.success) resolve({ isCrisis: done.output.crisis });
        else rejectWithCode('invalid_response');
      });
      eventSource.addEventListener('error', (event) => {
        const error = parseErrorEvent(event);
        if (error) reject(error);
      });
      request.signal.addEventListener('abort', () => rejectWithCode('stopped'));
      unsubscribeFromLifecycle = appLifecycle.subscribe(restartTimeout);
      restartTimeout();
    });
  } finally {
    clearTimeout(timeout);
    unsubscribeFromLifecycle();
    eventSource.close();
  }
};
