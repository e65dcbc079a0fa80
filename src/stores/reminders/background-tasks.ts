import type { Services } from '../../services/services';
import type { Launcher } from '../launcher';

/** Runs once while the entry module loads, also when the system starts the app without a screen. */
export function defineBackgroundTasks(_services: Services, _launcher: Launcher): void {}
