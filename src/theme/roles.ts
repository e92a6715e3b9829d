/** Roles that are the same in both schemes, because they are drawn over video. */
const FIXED_ROLES = {
  viewfinder: '#14100d',
  panel: '#14100dcc',
  'on-panel': '#ffffff',
  'on-panel-variant': '#ffffffc7',
  'panel-track': '#ffffff3d',
  record: '#ff4757',
  scrim: '#00000080',
  transparent: '#00000000',
};

const LIGHT_ROLES = {
  ...FIXED_ROLES,
  background: '#fff9f5',
  'surface-1': '#fcf0e8',
  'surface-2': '#f9eadf',
  'surface-3': '#f3e1d3',
  'on-surface': '#231a14',
  'on-surface-variant': '#5c4b40',
  outline: '#dcc6b6',
  accent: '#b5410c',
  'on-accent': '#ffffff',
  'accent-container': '#ffdbc8',
  'on-accent-container': '#3a1400',
  sound: '#0b6e67',
  'sound-container': '#c4eeea',
  'on-sound-container': '#00332f',
  success: '#167a3c',
  'success-container': '#c9efd4',
  'on-success-container': '#06381a',
  warning: '#a85a00',
  'warning-container': '#fcebb9',
  'on-warning-container': '#4a2800',
  danger: '#b3173a',
  'on-danger': '#ffffff',
  'danger-container': '#ffd9dd',
  'on-danger-container': '#5c0018',
};

export type Role = keyof typeof LIGHT_ROLES;
export type Palette = Record<Role, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_ROLES: Palette = {
  ...FIXED_ROLES,
  background: '#17110d',
  'surface-1': '#241b14',
  'surface-2': '#2b2018',
  'surface-3': '#382b21',
  'on-surface': '#f4e3d7',
  'on-surface-variant': '#cdb9ab',
  outline: '#54443a',
  accent: '#ffb68f',
  'on-accent': '#522300',
  'accent-container': '#733200',
  'on-accent-container': '#ffdbc8',
  sound: '#7fd6ce',
  'sound-container': '#0f4a46',
  'on-sound-container': '#c4eeea',
  success: '#8fe3a8',
  'success-container': '#14472a',
  'on-success-container': '#c9efd4',
  warning: '#fbc14b',
  'warning-container': '#523a05',
  'on-warning-container': '#fcebb9',
  danger: '#ff8a98',
  'on-danger': '#4d0013',
  'danger-container': '#66142a',
  'on-danger-container': '#ffd9dd',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_ROLES, dark: DARK_ROLES };

export const ROLE_NAMES = Object.keys(LIGHT_ROLES) as Role[];

/** Returns the CSS variable behind a role's NativeWind classes. */
export function getRoleVariable(role: Role): `--role-${Role}` {
  return `--role-${role}`;
}

/** For the few elements that float above the content. */
export const FLOATING_SHADOW = '0 6px 16px #3a140038';
