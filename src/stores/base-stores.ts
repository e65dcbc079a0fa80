import { createCatalogStore } from './catalog-store';
import { createDeviceStore } from './device-store';
import { createMixStore } from './mix-store';
import { startPlayback } from './playback';
import { createPlaybackSettingsStore } from './playback/playback-settings-store';
import type { PlaybackDependencies, PlaybackStore } from './playback/playback-store';
import { createPremiumStores, type PremiumStores } from './premium';
import type { StoreContext } from './store-context';
import type { ToastStore } from './toast-store';

/** The stores that feature stores may depend on. */
export type BaseStores = PremiumStores &
  Omit<PlaybackDependencies, 'entitlement'> & { playback: PlaybackStore; toast: ToastStore };

export async function createBaseStores(context: StoreContext): Promise<BaseStores> {
  const device = createDeviceStore(context);
  const catalog = createCatalogStore(context);
  const [premiumStores, mix, playbackSettings] = await Promise.all([
    createPremiumStores(context, device),
    createMixStore(context),
    createPlaybackSettingsStore(context),
  ]);
  const stores = { ...premiumStores, catalog, device, mix, playbackSettings };
  return { ...stores, playback: startPlayback(context, stores), toast: context.toast };
}
