import { MIX_SOURCE } from '../../../src/core/playback';
import { createFakeServices } from '../../fakes/services';
import { createCatalogWithout, getBundledSound } from '../../support/catalog';
import { launchApplication } from '../../support/launch-application';
import { advanceClocks, launchPlayingMix, installFakeClock } from '../../support/playback';
import { flushPromises, waitUntil } from '../../support/wait-until';

function getLoopGains(audioContext) {
  return audioContext.getLoops().map((source) => source.output.gain.value);
}

describe('mixing', () => {
  test('each slot plays at the square of its volume', async () => {
    const { audioContext } = await launchPlayingMix({ rain: 50, fire: 100 });

    expect(getLoopGains(audioContext)).toEqual([0.25, 1]);
  });

  test('a volume change reaches only its slot', async () => {
    const { mix, audioContext } = await launchPlayingMix({ rain: 50, fire: 100 });

    mix.setVolume('fire', 0);

    expect(getLoopGains(audioContext)).toEqual([0.25, 0]);
  });

  test('changing one slot does not restart the others', async () => {
    const { mix, audioContext } = await launchPlayingMix({ rain: 50, fire: 50 });
    const [rainSource] = audioContext.getLoops();

    mix.removeSound('fire');
    mix.addSound('ocean');
    await flushPromises();

    expect(audioContext.getLoops()).toEqual([rainSource, expect.anything()]);
    expect(audioContext.decodeAudioData).toHaveBeenCalledTimes(3);
  });

  test('a single sound plays alone and keeps the mix', async () => {
    const { playback, mix, audioContext } = await launchPlayingMix({ rain: 50, fire: 50 });

    playback.play({ kind: 'sound', soundId: 'ocean' });
    await flushPromises();

    expect(audioContext.getLoops()).toHaveLength(1);
    expect(mix.getState().items).toHaveLength(2);
  });

  test('200 slot changes leave no source or buffer behind', async () => {
    const { mix, audioContext } = await launchPlayingMix({ rain: 50 });

    for (let changeIndex = 0; changeIndex < 100; changeIndex += 1) {
      mix.addSound('fire');
      await flushPromises();
      mix.removeSound('fire');
    }
    audioContext.advance(1);

    expect(audioContext.sources.filter((source) => source.buffer || source.output)).toHaveLength(1);
  });

  test('a mix that is restored without playing is loaded', async () => {
    const { stores } = await launchApplication();

    stores.mix.addSound('rain');

    expect(stores.playback.getState()).toMatchObject({ source: MIX_SOURCE, status: 'stopped' });
  });

  test('removing the last sound releases the audio', async () => {
    installFakeClock();
    const { mix, playback, services, audioContext } = await launchPlayingMix({ rain: 50 });

    mix.removeSound('rain');
    await advanceClocks(audioContext, 1);

    expect(playback.getState()).toMatchObject({ source: null, status: 'stopped' });
    expect(audioContext.state).toBe('closed');
    expect(services.audioSession.options).toBeNull();
  });
});

describe('rapid taps', () => {
  test('only the last of several sounds starts', async () => {
    const { stores, services } = await launchApplication();

    for (const soundId of ['piano', 'train', 'wind'])
      stores.playback.play({ kind: 'sound', soundId });
    await flushPromises();

    const loops = services.audioContexts[0].getLoops();
    expect(loops.map((source) => source.buffer.uri)).toEqual([expect.stringContaining('wind')]);
  });

  test('play, pause ends paused', async () => {
    const { stores, services } = await launchApplication();

    stores.playback.play({ kind: 'sound', soundId: 'rain' });
    stores.playback.pause();
    await flushPromises();

    expect(services.audioContexts[0].state).toBe('suspended');
  });

  test('pause, play ends playing', async () => {
    const { playback, audioContext } = await launchPlayingMix({ rain: 50 });

    playback.pause();
    playback.resume();
    audioContext.advance(1);
    await flushPromises();

    expect(audioContext.state).toBe('running');
  });

  test('stop, play keeps the audio session', async () => {
    const { playback, services, audioContext } = await launchPlayingMix({ rain: 50 });

    playback.stop();
    playback.resume();
    audioContext.advance(1);
    await flushPromises();

    expect(services.audioContexts.map((context) => context.state)).toEqual(['closed', 'running']);
    expect(services.audioSession.nowPlaying.isPlaying).toBe(true);
  });
});

describe('failures', () => {
  function createOfflineServices() {
    const services = createFakeServices();
    services.mediaFiles.download.mockRejectedValueOnce(new Error('The network is down.'));
    return services;
  }

  test('a failed download marks its slot while the others play', async () => {
    const services = createOfflineServices();

    const { playback } = await launchPlayingMix({ rain: 50, piano: 50 }, { services });

    expect(playback.getState()).toMatchObject({
      status: 'playing',
      trackStatuses: { rain: { kind: 'ready' }, piano: { kind: 'failed', stage: 'download' } },
    });
  });

  test('Retry starts a failed slot', async () => {
    const services = createOfflineServices();
    const { playback, audioContext } = await launchPlayingMix(
      { rain: 50, piano: 50 },
      { services },
    );

    playback.retryTrack('piano');
    await flushPromises();

    expect(audioContext.getLoops()).toHaveLength(2);
  });

  test('playback stops when every slot has failed', async () => {
    const { playback } = await launchPlayingMix(
      { piano: 50 },
      { services: createOfflineServices() },
    );

    expect(playback.getState()).toMatchObject({
      status: 'stopped',
      trackStatuses: { piano: { kind: 'failed' } },
    });
  });

  test('a file that cannot be decoded is downloaded again', async () => {
    const { mix, playback, services, audioContext } = await launchPlayingMix({ rain: 50 });
    audioContext.decodeAudioData.mockRejectedValueOnce(new Error('The file is corrupt.'));
    mix.addSound('piano');
    await flushPromises();

    playback.retryTrack('piano');
    await flushPromises();

    expect(services.mediaFiles.download).toHaveBeenCalledTimes(2);
  });

  test('a refused audio session is not shown as playing', async () => {
    const services = createFakeServices();
    services.audioSession.activate = () => Promise.reject(new Error('A call is active.'));

    const { playback, toast } = await launchPlayingMix({ rain: 50 }, { services });

    expect(playback.getState().status).toBe('stopped');
    expect(toast.getState().toast.message).toMatch(/^Can't play right now/);
  });
});

describe('locked and withdrawn sounds', () => {
  test('a premium sound is refused without premium', async () => {
    const { stores } = await launchApplication();

    expect(stores.playback.play({ kind: 'sound', soundId: 'blizzard' })).toBe('premium_required');
  });

  test('a mix with a premium sound is refused without premium', async () => {
    const { stores } = await launchApplication();
    stores.mix.addSound('rain');
    stores.mix.addSound('blizzard');

    expect(stores.playback.play(MIX_SOURCE)).toBe('premium_required');
  });

  test('a withdrawn sound stops while the rest of the mix plays on', async () => {
    const { apiServer, queryClient, audioContext } = await launchPlayingMix({
      rain: 50,
      piano: 50,
    });

    apiServer.routes['GET /catalog'] = () => ({ body: createCatalogWithout('piano') });
    await waitUntil(() => expect(queryClient.isFetching()).toBe(0));
    await queryClient.refetchQueries({ queryKey: ['catalog'] });

    expect(audioContext.getLoops()).toHaveLength(1);
  });
});

describe('relaunch', () => {
  test('the last mix is loaded and does not play', async () => {
    const { relaunch } = await launchPlayingMix({ rain: 50 });

    const { stores } = await relaunch();

    expect(stores.playback.getState()).toMatchObject({ source: MIX_SOURCE, status: 'stopped' });
  });

  test('a cached sound plays with no request', async () => {
    const { relaunch, services } = await launchPlayingMix({ piano: 50 });
    const { stores } = await relaunch();
    services.mediaFiles.download.mockClear();

    stores.playback.resume();
    await flushPromises();

    const [source] = services.audioContexts.at(-1).getLoops();
    expect(source.buffer.uri).toContain(getBundledSound('piano').audioUrl.split('=')[1]);
    expect(services.mediaFiles.download).not.toHaveBeenCalled();
  });
});
