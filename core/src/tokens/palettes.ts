export type ColorScheme = 'dark' | 'light';

/** A tone names a foreground colour and the tint behind it, as in a pill. */
export const TONES = ['neutral', 'accent', 'success', 'warning', 'danger', 'violet'] as const;
export type Tone = (typeof TONES)[number];

export const AVATAR_TONES = ['warning', 'accent', 'success', 'violet'] as const satisfies Tone[];

const DARK_PALETTE = {
  colors: {
    page: '#000000',
    card: '#1C1C1E',
    border: '#2A2A2C',
    raised: '#2A2A2C',
    selected: '#3A3A3C',
    track: '#48484A',
    cabin: '#141416',
    scrim: '#000000A6',

    text: '#FFFFFF',
    muted: '#A0A0A6',
    neutral: '#E5E5EA',
    accent: '#5B9BF5',
    success: '#34C759',
    warning: '#FFB340',
    danger: '#FF6259',
    violet: '#CE93F5',
    star: '#FFB340',

    primary: '#2F6BDD',
    sos: '#D92D20',
    /** Text on `primary` and `sos`. */
    onFill: '#FFFFFF',
    /** Shapes, never text, on `primary` and `sos`. */
    onFillFaint: '#FFFFFF80',
    inverse: '#FFFFFF',
    onInverse: '#000000',
    plate: '#FFFFFF',
    onPlate: '#000000',
    ecoCard: '#0F2416',
    ecoBorder: '#1D4429',

    route: '#4285F4',
    pickup: '#4285F4',
    drop: '#FF3B30',
    markerRing: '#FFFFFF',
  },
  tints: {
    neutral: '#FFFFFF26',
    accent: '#5B9BF526',
    success: '#34C75926',
    warning: '#FFB34026',
    danger: '#FF625926',
    violet: '#CE93F526',
  } satisfies Record<Tone, string>,
  map: {
    ground: '#111317',
    builtUp: '#181B21',
    water: '#0C1726',
    roadCasing: '#0B0C0F',
    roadMinor: '#24282F',
    roadMajor: '#2F343D',
    highway: '#3C424D',
    label: '#9AA0AA',
    labelHalo: '#111317',
    routeActive: '#4285F4',
    routeGlow: '#4285F440',
    routeInactive: '#7C818B',
  },
};

export type Palette = typeof DARK_PALETTE;
export type ColorRole = keyof Palette['colors'];

const LIGHT_PALETTE: Palette = {
  colors: {
    ...DARK_PALETTE.colors,
    page: '#F2F2F7',
    card: '#FFFFFF',
    border: '#E3E3E8',
    raised: '#E3E3E8',
    selected: '#DCDCE3',
    track: '#C4C4CB',
    cabin: '#F7F7FA',
    scrim: '#00000066',

    text: '#111114',
    muted: '#5C5C63',
    neutral: '#2C2C31',
    accent: '#1F56BD',
    success: '#166B2F',
    warning: '#875000',
    danger: '#B3231A',
    violet: '#7332B3',
    star: '#D98200',

    inverse: '#111114',
    onInverse: '#FFFFFF',
    ecoCard: '#E4F5E9',
    ecoBorder: '#BBE2C6',

    route: '#2F6BDD',
    pickup: '#2F6BDD',
    drop: '#E5342A',
  },
  tints: {
    neutral: '#11111414',
    accent: '#2F6BDD1F',
    success: '#34C75926',
    warning: '#FFB34033',
    danger: '#FF625924',
    violet: '#A855F71F',
  },
  map: {
    ground: '#E9ECF0',
    builtUp: '#E0E3E9',
    water: '#C5DAF2',
    roadCasing: '#CFD3DB',
    roadMinor: '#F8F9FB',
    roadMajor: '#FFFFFF',
    highway: '#FFF3D6',
    label: '#535964',
    labelHalo: '#F4F6F8',
    routeActive: '#2F6BDD',
    routeGlow: '#2F6BDD33',
    routeInactive: '#868C97',
  },
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };
