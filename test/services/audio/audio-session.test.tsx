import { Platform } from 'react-native';
import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';

import { addAudioBecomingNoisyListener } from '../../../modules/lowtide-system';
import { createAudioSession } from '../../../src/services/audio/audio-session';

jest.mock('../../../modules/lowtide-system', () => ({ addAudioBecomingNoisyListener: jest.fn() }));
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    addSystemEventListener: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    setAudioSessionOptions: jest.fn(),
  },
  PlaybackNotificationManager: {
    addEventListener: jest.fn(),
    enableControl: jest.fn(),
    hide: jest.fn(),
    show: jest.fn(),
  },
}));

const nowPlaying = { title: 'Night', subtitle: 'Rain', artworkUri: null, isPlaying: true };

beforeEach(() => jest.clearAllMocks());

function emitSystemEvent(name, event) {
  const listener = jest.fn();
  createAudioSession().subscribe(listener);
  new Map(AudioManager.addSystemEventListener.mock.calls).get(name)(event);
  return listener.mock.calls.flat();
}

test('takes the audio focus and does not mix by default', async () => {
  await createAudioSession().activate('ambient', { allowsOtherAudio: false });

  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith('gain');
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: [],
  });
});

test('alongside other apps, mixes on iOS and leaves the focus alone on Android', async () => {
  await createAudioSession().activate('ambient', { allowsOtherAudio: true });

  expect(AudioManager.setAudioSessionOptions.mock.calls[0][0].iosOptions).toEqual([
    'mixWithOthers',
  ]);
  expect(AudioManager.observeAudioInterruptions.mock.calls).toEqual(
    Platform.select({ ios: [['gain']], android: [] }),
  );
});

test('enables only play, pause and stop', async () => {
  await createAudioSession().showNowPlaying(nowPlaying);

  const calls = PlaybackNotificationManager.enableControl.mock.calls;
  expect(calls.filter(([, isEnabled]) => isEnabled).map(([name]) => name)).toEqual([
    'play',
    'pause',
    'stop',
  ]);
  expect(calls).toHaveLength(8);
});

test('passes the artwork as a decoded path', async () => {
  await createAudioSession().showNowPlaying({
    ...nowPlaying,
    artworkUri: 'file:///My%20App/a.webp',
  });

  expect(PlaybackNotificationManager.show.mock.calls[0][0].artwork).toEqual(
    Platform.select({ ios: '/My App/a.webp', android: { uri: '/My App/a.webp' } }),
  );
});

test('release gives up the focus, the notification and the session', async () => {
  const session = createAudioSession();
  await session.activate('ambient', { allowsOtherAudio: false });

  await session.release('ambient');

  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
  expect(PlaybackNotificationManager.hide).toHaveBeenCalled();
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test('the session stays active while an alarm still plays', async () => {
  const session = createAudioSession();
  await session.activate('ambient', { allowsOtherAudio: false });
  await session.activate('alarm', { allowsOtherAudio: false });

  await session.release('ambient');

  expect(AudioManager.setAudioSessionActivity).not.toHaveBeenCalledWith(false);
});

test('swiping the notification away stops playback', () => {
  const listener = jest.fn();
  createAudioSession().subscribe(listener);

  new Map(PlaybackNotificationManager.addEventListener.mock.calls).get(
    'playbackNotificationDismissed',
  )();

  expect(listener).toHaveBeenCalledWith({ type: 'stop' });
});

test.each([
  ['interruption', { type: 'began', shouldResume: false }, [{ type: 'interruption_began' }]],
  [
    'interruption',
    { type: 'ended', shouldResume: true },
    [{ type: 'interruption_ended', shouldResume: true }],
  ],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, [{ type: 'output_disconnected' }]],
  ['routeChange', { reason: 'NewDeviceAvailable' }, []],
])('translates %s %j', (name, event, expectedEvents) => {
  expect(emitSystemEvent(name, event)).toEqual(expectedEvents);
});

test("reports Android's becoming-noisy broadcast as a disconnection", () => {
  const listener = jest.fn();
  createAudioSession().subscribe(listener);

  addAudioBecomingNoisyListener.mock.calls[0][0]();

  expect(listener).toHaveBeenCalledWith({ type: 'output_disconnected' });
});
