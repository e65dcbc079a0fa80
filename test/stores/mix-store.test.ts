import { launchApplication } from '../support/launch-application';

test('the mix and its volumes are back after a relaunch', async () => {
  const { stores, relaunch } = await launchApplication();
  stores.mix.addSound('rain');
  stores.mix.setVolume('rain', 35);
  stores.mix.commitVolumes();

  const relaunched = await relaunch();

  expect(relaunched.stores.mix.getState().items).toEqual([{ soundId: 'rain', volume: 35 }]);
});
