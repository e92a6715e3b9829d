const PERMISSION_STATUSES = ['granted', 'denied', 'undetermined'] as const;

/** The values of each enumerated URL parameter. The first is the default. */
const OPTIONS = {
  camera: ['simulated', 'webcam', 'error', 'starting'],
  scene: ['default', 'good', 'noFace', 'clipping', 'meterLost', 'demo'],
  cameraPermission: PERMISSION_STATUSES,
  microphonePermission: PERMISSION_STATUSES,
  gallery: ['normal', 'denied', 'slow'],
  storage: ['normal', 'low'],
  recorder: ['normal', 'slowStop', 'lastMinute'],
  database: ['normal', 'broken', 'newer', 'slow', 'readError', 'writeError', 'corrupt'],
  demo: ['0', '1', 'small', 'large'],
} as const;

type EnumeratedParameters = { [Name in keyof typeof OPTIONS]: (typeof OPTIONS)[Name][number] };

/** The preview's URL parameters. docs/browser-preview.md describes each. */
export type PreviewParameters = EnumeratedParameters & {
  languageTags: readonly string[];
};

/** Throws on an invalid value. Ignores unknown names, which belong to the app's routes. */
export function parseParameters(search: string): PreviewParameters {
  const query = new URLSearchParams(search);

  const entries = Object.entries<readonly string[]>(OPTIONS).map(([name, options]) => {
    const value = query.get(name);
    if (value !== null && !options.includes(value)) {
      throw new Error(`URL parameter ${name} is "${value}"; expected ${options.join(', ')}.`);
    }
    return [name, value ?? options[0]];
  });

  const locale = query.get('locale');
  return {
    ...(Object.fromEntries(entries) as EnumeratedParameters),
    languageTags: locale ? [locale] : navigator.languages,
  };
}
