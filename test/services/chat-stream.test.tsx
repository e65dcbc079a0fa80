import { getCalendars } from 'expo-localization';

import { streamChatReply } from '../../src/services/api/chat-stream';
import { appLifecycle } from '../../src/services/app-lifecycle';

jest.mock('expo-localization');

const DELTA_EVENT = 'event: delta\r\ndata: {"text":" Good"}\r\n\r\n';
const DONE_EVENT = 'event: done\r\ndata: {"remainingMessages":9,"crisis":true}\r\n\r\n';
const LIMIT_BODY = '{"code":"chat_limit_reached","message":"The limit is 10."}';

/** Runs under the real react-native-sse. */
class ScriptedRequest {
  static LOADING = 3;
  static DONE = 4;
  static sentRequests = [];
  status = 0;
  responseText = '';
  abort = jest.fn();
  open() {}
  setRequestHeader() {}
  send(body) {
    this.body = JSON.parse(body);
    ScriptedRequest.sentRequests.push(this);
  }
  receive(text, { status = 200, isLast = false } = {}) {
    this.status = status;
    this.responseText += text;
    this.readyState = isLast ? ScriptedRequest.DONE : ScriptedRequest.LOADING;
    this.onreadystatechange();
  }
}

function openStream() {
  const abortController = new AbortController();
  const onText = jest.fn();
  const result = streamChatReply({
    apiUrl: 'https://api.invalid',
    headers: {},
    messageId: 'message-1',
    messages: [{ role: 'user', text: 'Hello' }],
    signal: abortController.signal,
    onText,
  }).catch((error) => error.code);
  jest.advanceTimersByTime(0);
  return { abortController, onText, request: ScriptedRequest.sentRequests[0], result };
}

beforeEach(() => {
  jest.useFakeTimers();
  ScriptedRequest.sentRequests = [];
  globalThis.XMLHttpRequest = ScriptedRequest;
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Lisbon' }]);
  jest.spyOn(appLifecycle, 'subscribe').mockReturnValue(() => {});
});

test('the request has the message id, the messages and the time zone', () => {
  expect(openStream().request.body).toEqual({
    messageId: 'message-1',
    messages: [{ role: 'user', text: 'Hello' }],
    timeZone: 'Europe/Lisbon',
  });
});

test('a fragment keeps its spaces when its event arrives in two chunks', () => {
  const { onText, request } = openStream();

  request.receive(DELTA_EVENT.slice(0, 25));
  request.receive(DELTA_EVENT.slice(25));

  expect(onText.mock.calls).toEqual([[' Good']]);
});

test('the done event resolves with its crisis flag', async () => {
  const { request, result } = openStream();

  request.receive(DELTA_EVENT + DONE_EVENT, { isLast: true });

  expect(await result).toEqual({ isCrisis: true });
});

test.each([
  ['a reply', DELTA_EVENT + DONE_EVENT, 200],
  ['a refusal', LIMIT_BODY, 429],
  ['a truncated reply', DELTA_EVENT, 200],
])('the message is not posted again after %s', async (_name, text, status) => {
  openStream().request.receive(text, { status, isLast: true });

  await jest.advanceTimersByTimeAsync(120_000);

  expect(ScriptedRequest.sentRequests).toHaveLength(1);
});

test('a refusal whose body arrives in two chunks rejects with its code', async () => {
  const { request, result } = openStream();

  request.receive(LIMIT_BODY.slice(0, 10), { status: 429 });
  request.receive(LIMIT_BODY.slice(10), { status: 429, isLast: true });

  expect(await result).toBe('chat_limit_reached');
});

test.each([
  [
    'chat_unavailable',
    'event: error\r\ndata: {"code":"chat_unavailable","message":""}\r\n\r\n',
    200,
  ],
  ['invalid_response', 'event: delta\r\ndata: not JSON\r\n\r\n', 200],
  ['invalid_response', '<html>Bad gateway</html>', 502],
])('rejects with %s for the response %j', async (expected, text, status) => {
  const { request, result } = openStream();

  request.receive(text, { status, isLast: true });

  expect(await result).toBe(expected);
});

test('a lost connection rejects with unreachable', async () => {
  const { request, result } = openStream();

  request.onerror();

  expect(await result).toBe('unreachable');
});

test('a response that ends without a final event times out', async () => {
  const { request, result } = openStream();

  request.receive(DELTA_EVENT, { isLast: true });
  jest.advanceTimersByTime(35_000);

  expect(await result).toBe('unreachable');
});

test('the timeout does not run in the background', async () => {
  const { request, result } = openStream();
  const [[onLifecycleChange]] = appLifecycle.subscribe.mock.calls;
  jest.spyOn(appLifecycle, 'isForeground').mockReturnValue(false);

  onLifecycleChange(false);
  jest.advanceTimersByTime(600_000);
  request.receive(DELTA_EVENT + DONE_EVENT);

  expect(await result).toEqual({ isCrisis: true });
});

test('an abort closes the connection', async () => {
  const { abortController, request, result } = openStream();

  abortController.abort();

  expect(await result).toBe('stopped');
  expect(request.abort).toHaveBeenCalled();
});
