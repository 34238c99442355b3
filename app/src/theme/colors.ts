/** Every colour that carries text keeps 4.5:1 against the surface that it stands on. */
const light = {
  primary: '#1976d2',
  onPrimary: '#ffffff',
  /** Blue for text and icons. */
  accent: '#1565c0',
  accentSoft: '#e3f2fd',
  ground: '#f5f5f5',
  card: '#ffffff',
  dialog: '#ffffff',
  /** The grey rounded row inside a card. */
  row: '#f5f5f5',
  text: '#333333',
  secondary: '#666666',
  border: '#e0e0e0',
  /** The edge of a button, whose words already mark it out. */
  edge: '#c4c4c4',
  /** The edge of a field, which needs 3:1. */
  outline: '#8a8a8a',
  error: '#c62828',
  errorSoft: '#fdecea',
  warning: '#9a4d00',
  warningSoft: '#fff3e0',
  success: '#2b7330',
  successSoft: '#e8f5e9',
  scrim: 'rgba(0, 0, 0, 0.5)',
  toast: '#323232',
  onToast: '#ffffff',
  toastAction: '#90caf9',
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  accent: '#64b5f6',
  accentSoft: '#16304a',
  ground: '#121212',
  card: '#1e1e1e',
  dialog: '#2c2c2c',
  row: '#2c2c2c',
  text: '#e0e0e0',
  secondary: '#a8a8a8',
  border: '#383838',
  edge: '#565656',
  outline: '#7a7a7a',
  error: '#ff8a80',
  errorSoft: '#451f1d',
  warning: '#ffb74d',
  warningSoft: '#3d2a10',
  success: '#81c784',
  successSoft: '#1b3320',
  scrim: 'rgba(0, 0, 0, 0.7)',
  toast: '#e0e0e0',
  onToast: '#1e1e1e',
  toastAction: '#0d47a1',
};

export const PALETTES = {light, dark};
export type Scheme = keyof typeof PALETTES;
