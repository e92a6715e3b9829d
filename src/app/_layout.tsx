export { RootErrorBoundary as ErrorBoundary, RootLayout as default } from '../launch/root-layout';

/** A deep link opens on top of the Scripts screen, so Back always has somewhere to go. */
export const unstable_settings = { anchor: 'index' };
