/** The same in both schemes: fills, and colors drawn over photos or gradients. */
const fixedColors = {
  primary: '#0761E0',
  dangerFill: '#C4231A',
  successFill: '#1A9C30',
  neutralFill: '#66666C',
  warningFill: '#D97A00',
  warningBright: '#FF9500',
  onFill: '#FFFFFF',
  onFillSecondary: '#F0F0F2',
  onFillTrack: 'rgba(255, 255, 255, 0.24)',
  onWhite: '#1C1C1C',
  scrim: 'rgba(0, 0, 0, 0.5)',
  cameraBackground: '#000000',
  cameraControl: 'rgba(0, 0, 0, 0.62)',
  successBright: '#30D158',
  flash: '#FFD60A',
};

export const lightColors = {
  ...fixedColors,
  accent: '#0761E0',
  accentTint: '#EAF2FF',
  background: '#FCFCFC',
  card: '#FFFFFF',
  /** Floating controls. In the dark scheme a shadow alone does not separate them. */
  elevated: '#FFFFFF',
  field: '#F2F2F7',
  text: '#1C1C1C',
  textSecondary: '#66666C',
  border: '#E5E5E5',
  track: '#D8D8DC',
  success: '#17752B',
  successTint: '#E8F5E9',
  warning: '#9A5200',
  warningTint: '#FFF3E0',
  danger: '#C4231A',
  dangerTint: '#FFEBEA',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  accent: '#6CB2FF',
  accentTint: '#16304F',
  background: '#1C1C1E',
  card: '#2C2C2E',
  elevated: '#3F3F42',
  field: '#38383A',
  text: '#FFFFFF',
  textSecondary: '#AEAEB2',
  border: '#3A3A3C',
  track: '#545458',
  success: '#5BE07E',
  successTint: '#1A3A1A',
  warning: '#FFB84D',
  warningTint: '#3A2A10',
  danger: '#FF8078',
  dangerTint: '#3A1A1A',
};

/** Pairs of a text color and the background on which it meets WCAG AA. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'field' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;

export const gradients = {
  neutral: ['#000000', '#2A2A2C'],
  danger: ['#8F130D', '#C4231A'],
  accent: ['#06368A', '#0761E0'],
} as const;
