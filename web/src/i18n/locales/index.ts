import type { TranslationOf } from '@ekraah/core/i18n';
import enCommon from './en/common.json';
import enConsole from './en/console.json';
import enTrip from './en/trip.json';
import hiCommon from './hi/common.json';
import hiConsole from './hi/console.json';
import hiTrip from './hi/trip.json';

const en = { common: enCommon, console: enConsole, trip: enTrip };
const hi: TranslationOf<typeof en> = { common: hiCommon, console: hiConsole, trip: hiTrip };

export const resources = { en, hi };
