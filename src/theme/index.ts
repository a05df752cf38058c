export const colors = {
  screenBackground: '#D9D5CB',
  screenShadow: '#B9B4A8',
  scrim: 'rgba(30, 31, 38, 0.72)',
  scrollTrack: 'rgba(29, 46, 26, 0.22)',
  primaryText: '#262A5E',
  panelBorder: '#4B4D5C',

  drivePad: '#34353C',
  drivePadShadow: '#121216',
  drivePadCenter: '#26272C',
  drivePadArrow: '#8A8C99',

  buttonText: '#FFFFFF',
  primaryButton: '#9C1F55',
  primaryButtonShadow: '#671238',
  secondaryButton: '#5E606B',
  secondaryButtonShadow: '#3D3F47',
  stopButton: '#C4261D',
  stopButtonShadow: '#801711',
  warning: '#FFC933',
  warningShadow: '#A87C00',
  success: '#35D05B',
  successShadow: '#1B7F35',

  lcdBackground: '#C6D49A',
  lcdShadow: '#A0AD7B',
  lcdButton: '#A9BC77',
  lcdInput: '#D6E1B0',
  lcdPlaceholderText: '#53643E',
  lcdMutedText: '#364826',
  lcdText: '#1D2E1A',
  lcdErrorText: '#8A1410',
} as const;

export const fonts = {
  /** Covers Latin and Japanese. */
  text: 'DotGothic16',
  /** Latin only, for the wordmark and STOP. */
  display: 'PressStart2P',
} as const;

export const fontSizes = { small: 12, body: 14, large: 16, title: 22 } as const;
export type FontSizeName = keyof typeof fontSizes;

export const LINE_HEIGHT_RATIO = 1.2;

/** Gaps, paddings and margins. */
export const spacing = {
  hairline: 1,
  xxs: 2,
  xs: 3,
  sm: 4,
  md: 6,
  lg: 8,
  xl: 12,
  xxl: 16,
} as const;

export const sizes = {
  touchTarget: 44,
  /** How far a button travels when pressed. */
  buttonDepth: 4,
  icon: 24,
  stopButtonWidth: 76,
  lcdLineWidth: 2,
} as const;

export const DISABLED_OPACITY = 0.45;
