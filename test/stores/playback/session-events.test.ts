import { advanceClocks, launchPlayingMix, installFakeClock } from '../../support/playback';
import { flushPromises } from '../../support/wait-until';

const CALL_BEGAN = { type: 'interruption_began' };
const CALL_ENDED = { type: 'interruption_ended', shouldResume: true };

async function launchSession() {
  const application = await launchPlayingMix({ rain: 80, fire: 20 });
  const { services, playback, audioContext } = application;

  async function emitEvents(...events) {
    for (const event of events) {
      services.audioSession.emit(event);
      await flushPromises();
    }
  }

  /** What the screen, the lock screen and the audio clock each say. */
  function getPlayingFlags() {
    return [
      playback.getState().status === 'playing',
      services.audioSession.nowPlaying?.isPlaying ?? false,
      audioContext.state === 'running',
    ];
  }

  return { ...application, emitEvents, getPlayingFlags };
}

test('the lock screen names the mix and its sounds', async () => {
  const { services } = await launchSession();

  expect(services.audioSession.nowPlaying).toEqual({
    title: 'Night',
    subtitle: 'Rain · Fire',
    artworkUri: expect.stringMatching(/^file:/),
    isPlaying: true,
  });
});

test('a call pauses playback', async () => {
  const { emitEvents, getPlayingFlags } = await launchSession();

  await emitEvents(CALL_BEGAN);

  expect(getPlayingFlags()).toEqual([false, false, false]);
});

test('playback resumes after a call', async () => {
  const { emitEvents, getPlayingFlags } = await launchSession();

  await emitEvents(CALL_BEGAN, CALL_ENDED);

  expect(getPlayingFlags()).toEqual([true, true, true]);
});

test.each([
  ['another app took over', [CALL_BEGAN, { ...CALL_ENDED, shouldResume: false }]],
  ['the user paused during the call', [CALL_BEGAN, { type: 'pause' }, CALL_ENDED]],
  ['the user paused before the call', [{ type: 'pause' }, CALL_BEGAN, CALL_ENDED]],
  ['headphones disconnected', [{ type: 'output_disconnected' }]],
  [
    'headphones disconnected during the call',
    [CALL_BEGAN, { type: 'output_disconnected' }, CALL_ENDED],
  ],
])('stays silent when %s', async (_description, events) => {
  const { emitEvents, getPlayingFlags, audioContext } = await launchSession();

  await emitEvents(...events);
  audioContext.advance(1);
  await flushPromises();

  expect(getPlayingFlags()).toEqual([false, false, false]);
});

test('stays silent when the timer ended during the call', async () => {
  const { emitEvents, getPlayingFlags, playback, audioContext } = await launchSession();
  installFakeClock();
  playback.startTimer(1);
  await emitEvents(CALL_BEGAN);
  await advanceClocks(audioContext, 120);

  await emitEvents(CALL_ENDED);

  expect(getPlayingFlags()).toEqual([false, false, false]);
});

test("the lock screen's play button resumes", async () => {
  const { emitEvents, getPlayingFlags } = await launchSession();

  await emitEvents({ type: 'pause' }, { type: 'play' });

  expect(getPlayingFlags()).toEqual([true, true, true]);
});

test('other apps are silenced by default', async () => {
  const { services } = await launchSession();

  expect(services.audioSession.options.allowsOtherAudio).toBe(false);
});

test('"Play alongside other apps" applies to the running session', async () => {
  const { services, playbackSettings } = await launchSession();

  playbackSettings.setAllowsOtherAudio(true);

  expect(services.audioSession.options.allowsOtherAudio).toBe(true);
});
