import { createBaseStores, type BaseStores } from './base-stores';
import { createChatStores, type ChatStores } from './chat';
import { createLibraryStores, type LibraryStores } from './library';
import { createNotesStores, type NotesStores } from './notes';
import { createPrivacyStores, type PrivacyStores } from './privacy';
import { createReminderStores, type ReminderStores } from './reminders';
import type { StoreContext } from './store-context';
import { createWeatherStores, type WeatherStores } from './weather';

export type Stores = BaseStores &
  ChatStores &
  LibraryStores &
  NotesStores &
  PrivacyStores &
  ReminderStores &
  WeatherStores;

/** Creates every store from local storage. Nothing here waits for the network. */
export async function createStores(context: StoreContext): Promise<Stores> {
  const baseStores = await createBaseStores(context);
  const [chat, library, notes, privacy, reminders, weather] = await Promise.all([
    createChatStores(context, baseStores),
    createLibraryStores(context, baseStores),
    createNotesStores(context),
    createPrivacyStores(context, baseStores),
    createReminderStores(context, baseStores),
    createWeatherStores(context, baseStores),
  ]);
  return { ...baseStores, ...chat, ...library, ...notes, ...privacy, ...reminders, ...weather };
}
