import { findSounds, isLocked, type Sound, type SoundIndex } from './catalog';
import type { CurrentWeather } from './weather';

/** The lower bound of a fresh breeze, Beaufort 5. */
const STRONG_WIND_MS = 8;

export type ConditionGroup = 'clear' | 'cloud' | 'fog' | 'drizzle' | 'rain' | 'snow' | 'thunder';

const CONDITIONS = [
  { codes: [0], name: 'clear', group: 'clear' },
  { codes: [1], name: 'mostlyClear', group: 'clear' },
  { codes: [2], name: 'partlyCloudy', group: 'cloud' },
  { codes: [3], name: 'overcast', group: 'cloud' },
  { codes: [45, 48], name: 'fog', group: 'fog' },
  { codes: [51, 53, 55], name: 'drizzle', group: 'drizzle' },
  { codes: [56, 57], name: 'freezingDrizzle', group: 'drizzle' },
  { codes: [61], name: 'lightRain', group: 'rain' },
  { codes: [63], name: 'rain', group: 'rain' },
  { codes: [65], name: 'heavyRain', group: 'rain' },
  { codes: [66, 67], name: 'freezingRain', group: 'rain' },
  { codes: [71, 77], name: 'lightSnow', group: 'snow' },
  { codes: [73], name: 'snow', group: 'snow' },
  { codes: [75], name: 'heavySnow', group: 'snow' },
  { codes: [80, 81, 82], name: 'showers', group: 'rain' },
  { codes: [85, 86], name: 'snowShowers', group: 'snow' },
  { codes: [95], name: 'thunderstorm', group: 'thunder' },
  { codes: [96, 99], name: 'hailstorm', group: 'thunder' },
] as const;

export interface WeatherCondition {
  name: (typeof CONDITIONS)[number]['name'] | 'unknown';
  group: ConditionGroup;
}

export function getCondition(weatherCode: number): WeatherCondition {
  const condition = CONDITIONS.find(({ codes }) => codes.some((code) => code === weatherCode));
  return condition ?? { name: 'unknown', group: 'cloud' };
}

interface Ambience {
  /** The sound whose image shows the weather. These images are bundled, so they load offline. */
  artworkSoundId: string;
  /** Best match first. The last one is free. */
  soundIds: string[];
}

export function getAmbience({ weatherCode, windMs, isDay }: CurrentWeather): Ambience {
  const { group } = getCondition(weatherCode);
  if (group === 'thunder') return { artworkSoundId: 'thunder', soundIds: ['thunder', 'rain'] };
  if (group === 'snow') return { artworkSoundId: 'blizzard', soundIds: ['blizzard', 'wind'] };
  if (group === 'rain' || group === 'drizzle')
    return { artworkSoundId: 'rain', soundIds: ['rain'] };
  if (windMs >= STRONG_WIND_MS) {
    return { artworkSoundId: isDay ? 'wind' : 'ocean', soundIds: ['wind'] };
  }
  if (!isDay) return { artworkSoundId: 'ocean', soundIds: ['ocean'] };
  if (group === 'clear') return { artworkSoundId: 'wind', soundIds: ['birds', 'forest'] };
  return { artworkSoundId: 'forest', soundIds: ['forest'] };
}

/** Returns the best match for `weather` that the user may play. */
export function findWeatherSound(
  weather: CurrentWeather,
  soundsById: SoundIndex,
  isPremium: boolean,
): Sound | undefined {
  const sounds = findSounds(soundsById, getAmbience(weather).soundIds);
  return sounds.find((sound) => !isLocked(sound, isPremium));
}
