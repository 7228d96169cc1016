import { CHAT_LEVELS, LUGGAGE_SIZES } from '@ekraah/core/entities';
import { getPreferencePoints, type ScoredPreferences } from '@ekraah/core/matching';

// A code packs the scored preferences into one integer: four flag bits, then two ordinals.
const FLAG_COMBINATION_COUNT = 16;
const CODE_COUNT = FLAG_COMBINATION_COUNT * CHAT_LEVELS.length * LUGGAGE_SIZES.length;

const pointTablesByRiderCode: Float64Array[] = [];

export function encodePreferences(preferences: ScoredPreferences): number {
  const { music, ac, smoking, pets, chatty, luggage } = preferences;
  const flags = Number(music) + 2 * Number(ac) + 4 * Number(smoking) + 8 * Number(pets);
  const ordinals =
    CHAT_LEVELS.indexOf(chatty) + CHAT_LEVELS.length * LUGGAGE_SIZES.indexOf(luggage);
  return flags + FLAG_COMBINATION_COUNT * ordinals;
}

/** The preference points that `rider` gives a ride, indexed by the ride's preference code. */
export function getPreferencePointsByCode(rider: ScoredPreferences): Float64Array {
  return (pointTablesByRiderCode[encodePreferences(rider)] ??= Float64Array.from(
    { length: CODE_COUNT },
    (_value, code) => getPreferencePoints(rider, decodePreferences(code)),
  ));
}

function decodePreferences(code: number): ScoredPreferences {
  const ordinals = Math.floor(code / FLAG_COMBINATION_COUNT);
  return {
    music: Boolean(code & 1),
    ac: Boolean(code & 2),
    smoking: Boolean(code & 4),
    pets: Boolean(code & 8),
    chatty: CHAT_LEVELS[ordinals % CHAT_LEVELS.length]!,
    luggage: LUGGAGE_SIZES[Math.floor(ordinals / CHAT_LEVELS.length)]!,
  };
}
