export const colors = {
  primary: '#1565C0',
  primaryDark: '#0A3A72',
  primaryTint: '#E3F0FC',
  secondary: '#00ACC1',
  secondaryOnDark: '#7FD8F0',
  /** Detections and hunting windows. As text it needs `accentText` or `accentOnDark`. */
  accent: '#FF6D2E',
  accentText: '#B53D08',
  accentOnDark: '#FF8F5E',
  accentTint: '#FFEDE3',
  /** Opaque controls on the camera and on photos. */
  overlay: '#071E38',
  scrim: 'rgba(7, 30, 56, 0.6)',
  translucentWhite: 'rgba(255, 255, 255, 0.18)',
  background: '#FFFFFF',
  surface: '#F3F6FA',
  border: '#DCE3EC',
  /** Outlines that identify a control, at 3:1 against the background. */
  controlBorder: '#8493A5',
  text: '#12202F',
  textSecondary: '#526274',
  textOnDark: '#FFFFFF',
  textSecondaryOnDark: '#E3F0FC',
  error: '#C62828',
  errorTint: '#FDECEC',
  success: '#2E7D32',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;
