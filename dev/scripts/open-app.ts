import type { Browser, Locator, Page } from 'playwright-core';

import type { Language } from '../../src/i18n/languages';
import { translate, type TranslationKey, type TranslationValues } from '../../src/i18n/translate';

const PHONES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  regular: { viewport: { width: 393, height: 852 }, insets: { top: 59, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

export type AppOptions = {
  language?: Language;
  scheme?: 'light' | 'dark';
  phone?: keyof typeof PHONES;
  scale?: number;
};

/** The preview in its own browser profile, with controls found by their translated labels. */
export type App = {
  page: Page;
  /** Requests that went to any origin but the preview's. */
  foreignRequests: string[];
  /** Uncaught errors and console errors. */
  errors: string[];
  visit: (path: string) => Promise<void>;
  getButton: (key: TranslationKey, values?: TranslationValues) => Locator;
  getText: (key: TranslationKey, values?: TranslationValues) => Locator;
  getField: (key: TranslationKey) => Locator;
  close: () => Promise<void>;
};

export async function openApp(
  browser: Browser,
  origin: string,
  { language = 'en', scheme = 'light', phone = 'regular', scale = 1 }: AppOptions = {},
): Promise<App> {
  const { viewport, insets } = PHONES[phone];
  const context = await browser.newContext({
    viewport,
    colorScheme: scheme,
    deviceScaleFactor: scale,
    locale: language,
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const foreignRequests: string[] = [];
  const errors: string[] = [];
  const recordRequest = (url: string): void => {
    if (!url.startsWith('data:') && new URL(url).origin !== origin) foreignRequests.push(url);
  };
  context.on('request', (request) => recordRequest(request.url()));
  page.on('websocket', (socket) => recordRequest(socket.url().replace(/^ws/, 'http')));
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  const findVisible = (locator: Locator): Locator => locator.filter({ visible: true }).last();
  return {
    page,
    foreignRequests,
    errors,
    visit: async (path) => void (await page.goto(origin + path)),
    getButton: (key, values) =>
      findVisible(page.getByRole('button', { name: translate(language, key, values) })),
    getText: (key, values) => findVisible(page.getByText(translate(language, key, values))),
    getField: (key) =>
      findVisible(page.getByRole('textbox', { name: translate(language, key), exact: true })),
    close: () => context.close(),
  };
}
