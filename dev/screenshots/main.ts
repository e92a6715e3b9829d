import { Semaphore } from 'async-mutex';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { z } from 'zod';

import { LANGUAGES } from '../../src/i18n/languages';
import { launchBrowser } from '../scripts/launch-browser.mjs';
import { openApp, type AppOptions } from '../scripts/open-app';
import { servePreview } from '../scripts/serve-preview.mjs';
import { findLayoutFaults } from './find-layout-faults';
import { STATES, type State } from './states';

/** Long enough for every entrance animation. */
const SETTLE_MS = 900;

const { values } = parseArgs({
  options: {
    language: { type: 'string', multiple: true, default: ['en'] },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    phone: { type: 'string', multiple: true, default: ['regular'] },
    scale: { type: 'string', default: '2' },
    only: { type: 'string', default: '' },
    origin: { type: 'string' },
  },
});

function listVariants(): AppOptions[] {
  const languages = z.enum(LANGUAGES).array().parse(values.language);
  const schemes = z.enum(['light', 'dark']).array().parse(values.scheme);
  const phones = z.enum(['small', 'regular', 'large']).array().parse(values.phone);
  const scale = Number(values.scale);
  return languages.flatMap((language) =>
    schemes.flatMap((scheme) => phones.map((phone) => ({ language, scheme, phone, scale }))),
  );
}

async function captureState(
  browser: Browser,
  origin: string,
  variant: AppOptions,
  [name, [path, ...steps]]: [string, State],
): Promise<void> {
  const outputPath = `screenshots/${variant.language}-${variant.scheme}-${variant.phone}/${name}.png`;
  const app = await openApp(browser, origin, variant);
  try {
    await app.visit(path);
    for (const step of steps) await step(app);
    await app.page.waitForTimeout(SETTLE_MS);
    await app.page.screenshot({ path: outputPath });
    const faults = [...(await app.page.evaluate(findLayoutFaults)), ...app.errors];
    for (const fault of faults) console.log(`${outputPath}: ${fault.slice(0, 300)}`);
  } catch (error) {
    console.error(`${outputPath}: ${String(error)}`);
    process.exitCode = 1;
  }
  await app.close();
}

async function captureStates(): Promise<void> {
  const server = values.origin === undefined ? await servePreview() : null;
  const origin = values.origin ?? server?.origin ?? '';
  const browser = await launchBrowser();
  const semaphore = new Semaphore(availableParallelism());
  const states = Object.entries(STATES).filter(([name]) => new RegExp(values.only).test(name));
  const captures = listVariants().flatMap((variant) =>
    states.map((state) =>
      semaphore.runExclusive(() => captureState(browser, origin, variant, state)),
    ),
  );
  await Promise.all(captures);
  await browser.close();
  await server?.close();
  console.log(`Wrote ${captures.length} screenshots to screenshots/.`);
}

void captureStates();
