import type { Language } from '../../src/i18n/languages';
import { DAY_MS, MINUTE_MS } from '../../src/lib/calendar';
import { DEFAULT_WPM } from '../../src/prompter/pace';
import type { Script } from '../../src/storage/models';
import { DEMO_TEXTS } from './demo-texts';

const LONG_BODY_MAX_LENGTH = 19_950;
/** Slow enough for the long script to exceed 30 minutes in English, the shortest to read. */
const LONG_SCRIPT_WPM = 110;

export type DemoScripts = Record<'intro' | 'recipe' | 'update' | 'long', Script>;

function createLongBody(lines: string[]): string {
  const section = `${lines.join('\n')}\n\n`;
  const body = section.repeat(Math.ceil(LONG_BODY_MAX_LENGTH / section.length));
  return body.slice(0, body.lastIndexOf('\n', LONG_BODY_MAX_LENGTH)).trimEnd();
}

export function createDemoScripts(language: Language, now: number): DemoScripts {
  const { intro, recipe, update, longTitle } = DEMO_TEXTS[language];

  function createScript(id: string, text: typeof intro, ageMs: number): Script {
    return {
      id,
      title: text.title,
      body: text.lines.join('\n'),
      wpm: DEFAULT_WPM,
      isSample: false,
      createdAt: now - 14 * DAY_MS,
      updatedAt: now - ageMs,
    };
  }

  const longText = { title: longTitle, lines: [createLongBody([...recipe.lines, ...intro.lines])] };
  return {
    intro: createScript('demo-script-1', intro, 20 * MINUTE_MS),
    recipe: createScript('demo-script-2', recipe, DAY_MS),
    update: createScript('demo-script-3', update, 6 * DAY_MS),
    long: { ...createScript('demo-script-long', longText, 9 * DAY_MS), wpm: LONG_SCRIPT_WPM },
  };
}
