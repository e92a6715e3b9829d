import type { Config } from 'tailwindcss';

import { getRoleVariable, ROLE_NAMES } from './src/theme/roles';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // With the default 'media', NativeWind throws at startup in the web development bundle.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: Object.fromEntries(ROLE_NAMES.map((role) => [role, `var(${getRoleVariable(role)})`])),
    borderRadius: { field: '12px', tile: '16px', card: '20px', hero: '28px', full: '9999px' },
  },
} satisfies Config;
