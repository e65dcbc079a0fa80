import { advanceClocks, launchPlayingMix, installFakeClock } from '../../support/playback';
import { flushPromises, waitUntil } from '../../support/wait-until';

async function launchWithTimer(durationMin) {
  const application = await launchPlayingMix({ rain: 80, fire: 20 });
  await waitUntil(() => expect(application.queryClient.isFetching()).toBe(0));
  installFakeClock();
  application.playback.startTimer(durationMin);
  return application;
}

test('no JavaScript timer exists during playback', async () => {
  const { services } = await launchWithTimer(1);

  services.appLifecycle.emit(false);

  expect(jest.getTimerCount()).toBe(0);
});

test('nothing is decoded and no source is created before the deadline', async () => {
  const { audioContext } = await launchWithTimer(480);
  const sourceCount = audioContext.sources.length;

  await advanceClocks(audioContext, 479 * 60);

  expect(audioContext.sources).toHaveLength(sourceCount);
  expect(audioContext.decodeAudioData).toHaveBeenCalledTimes(2);
});

test('the deadline releases the context, the buffers and the audio session', async () => {
  const { playback, services, audioContext } = await launchWithTimer(1);

  await advanceClocks(audioContext, 60);

  expect(playback.getState()).toMatchObject({ status: 'stopped', timer: null });
  expect(audioContext.state).toBe('closed');
  expect(audioContext.sources.filter((source) => source.buffer)).toEqual([]);
  expect(services.audioSession).toMatchObject({ options: null, nowPlaying: null });
  expect(jest.getTimerCount()).toBe(0);
});

test('playing after a timed stop has the same volumes and no timer', async () => {
  const { playback, services, audioContext } = await launchWithTimer(1);
  await advanceClocks(audioContext, 60);

  playback.resume();
  await flushPromises();

  const gains = services.audioContexts[1].getLoops().map((source) => source.output.gain.value);
  expect(gains).toEqual([0.8 ** 2, 0.2 ** 2]);
  expect(playback.getState().timer).toBeNull();
});

test('a timer that is set during the fade stops once, at the new deadline', async () => {
  const { playback, audioContext } = await launchWithTimer(1);
  await advanceClocks(audioContext, 50);

  playback.startTimer(15);

  await advanceClocks(audioContext, 14 * 60);
  expect(playback.getState().status).toBe('playing');
  await advanceClocks(audioContext, 60);
  expect(playback.getState().status).toBe('stopped');
});

test('a cancelled timer does not stop playback', async () => {
  const { playback, audioContext } = await launchWithTimer(1);

  playback.cancelTimer();
  await advanceClocks(audioContext, 120);

  expect(playback.getState().status).toBe('playing');
});

test('the fade does not change the mix', async () => {
  const { mix, audioContext } = await launchWithTimer(1);
  const mixBeforeFade = mix.getState();

  await advanceClocks(audioContext, 50);

  expect(mix.getState()).toBe(mixBeforeFade);
});

test('the deadline stays through a pause', async () => {
  const { playback, audioContext } = await launchWithTimer(10);
  playback.pause({ immediately: true });
  await advanceClocks(audioContext, 9 * 60);

  playback.resume();
  await flushPromises();
  await advanceClocks(audioContext, 60);

  expect(playback.getState().status).toBe('stopped');
});

test('the deadline stays through a change of sound', async () => {
  const { playback, audioContext } = await launchWithTimer(1);

  playback.play({ kind: 'sound', soundId: 'ocean' });
  await flushPromises();
  await advanceClocks(audioContext, 60);

  expect(playback.getState().status).toBe('stopped');
});

test('a deadline that passes during a pause stops playback', async () => {
  const { playback } = await launchWithTimer(1);
  playback.pause();

  jest.advanceTimersByTime(60_000);

  expect(playback.getState()).toMatchObject({ status: 'stopped', timer: null });
});

test('a deadline that passed while paused in the background is cleared on return', async () => {
  const { playback, services, audioContext } = await launchWithTimer(1);
  playback.pause({ immediately: true });
  services.appLifecycle.emit(false);
  await advanceClocks(audioContext, 120);

  services.appLifecycle.emit(true);

  expect(playback.getState()).toMatchObject({ status: 'stopped', timer: null });
});

test('a relaunch has no timer', async () => {
  const { relaunch } = await launchWithTimer(1);

  const { stores } = await relaunch();

  expect(stores.playback.getState()).toMatchObject({ status: 'stopped', timer: null });
});
