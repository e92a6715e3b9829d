import type { TranslationKey } from '../../src/i18n/translate';
import type { App } from '../scripts/open-app';

type Step = (app: App) => Promise<unknown>;

/** A state's URL, and the steps that lead from there to the state. */
export type State = [path: string, ...steps: Step[]];

const press =
  (key: TranslationKey): Step =>
  (app) =>
    app.getButton(key).click();
const waitForText =
  (key: TranslationKey): Step =>
  (app) =>
    app.getText(key).waitFor();
const waitForButton =
  (key: TranslationKey): Step =>
  (app) =>
    app.getButton(key).waitFor();
const waitForTestId =
  (testId: string): Step =>
  ({ page }) =>
    page.getByTestId(testId).first().waitFor();
const waitForTimeout =
  (timeoutMs: number): Step =>
  ({ page }) =>
    page.waitForTimeout(timeoutMs);
const typeBody =
  (text: string): Step =>
  async (app) => {
    await app.getField('editor.bodyLabel').press('Control+End');
    await app.page.keyboard.insertText(text);
  };
const scrollBy =
  (distance: number): Step =>
  async ({ page }) => {
    await page.mouse.move(8, (page.viewportSize()?.height ?? 0) - 120);
    await page.mouse.wheel(0, distance);
  };

const waitForSkeleton: Step = ({ page }) => page.getByRole('progressbar').last().waitFor();
const waitForScores = waitForButton('categories.framing');
const startTake: Step[] = [press('camera.start'), waitForButton('camera.stop')];
const pressMoment: Step = ({ page }) => page.getByRole('button').filter({ hasText: '#1' }).click();

const swipeFirstScript: Step = async ({ page }) => {
  const row = page.getByTestId('script-row').first();
  await row.hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await row.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 110, y + height / 2, { steps: 8 });
  await page.mouse.up();
};

/** A browser has no on-screen keyboard, so the window shrinks by a keyboard's share of a phone. */
const openKeyboard: Step = async (app) => {
  const { width = 0, height = 0 } = app.page.viewportSize() ?? {};
  await app.getField('editor.bodyLabel').click();
  await app.page.setViewportSize({ width, height: Math.round(height * 0.6) });
};

const skipToLastLine: Step = async (app) => {
  const button = app.getButton('prompter.nextLine');
  while (await button.isEnabled()) await button.dispatchEvent('click');
};

const selectFilter =
  (index: number): Step =>
  ({ page }) =>
    page.getByRole('radio').nth(index).click();

const EDITOR = '/script/demo-script-1?demo=1';
const LONG_EDITOR = '/script/demo-script-long?demo=1';
const CAMERA = '/camera?scriptId=demo-script-1&demo=1';
const REVIEW = '/take/demo-ready?demo=1';
const SETTINGS = '/settings?demo=1';

export const STATES: Record<string, State> = {
  'scripts-loading': ['/?database=slow', waitForSkeleton],
  'scripts-error': ['/?database=readError', waitForButton('common.retry')],
  'scripts-empty': ['/', waitForButton('scripts.addSample')],
  'scripts-list': ['/?demo=1', waitForTestId('script-row')],
  'scripts-swipe': ['/?demo=1', swipeFirstScript],
  'scripts-confirm': [
    '/?demo=1',
    ({ page }) => page.getByTestId('script-row').first().click({ delay: 800 }),
    press('common.delete'),
  ],

  'editor-new': ['/script/new', waitForButton('common.record')],
  'editor-saved': [EDITOR, waitForButton('common.record')],
  'editor-menu': [EDITOR, press('editor.more')],
  'editor-split': [EDITOR, typeBody(' One. Two.'), press('editor.more'), press('editor.split')],
  'editor-failed': [
    `${EDITOR}&database=writeError`,
    typeBody('!'),
    waitForText('editor.saveFailed'),
  ],
  'editor-limit': [LONG_EDITOR, typeBody('. '.repeat(500))],
  'editor-too-long': [LONG_EDITOR, waitForText('editor.tooLong')],
  'editor-keyboard': [EDITOR, openKeyboard],
  'editor-not-found': ['/script/unknown', waitForText('editor.notFoundTitle')],

  'camera-permission': ['/camera?cameraPermission=undetermined', waitForButton('camera.continue')],
  'camera-denied': ['/camera?cameraPermission=denied', waitForButton('camera.openSettings')],
  'camera-no-microphone': [`${CAMERA}&microphonePermission=denied`, waitForText('coaching.ready')],
  'camera-error': ['/camera?camera=error', waitForButton('common.retry')],
  'camera-starting': ['/camera?camera=starting', waitForText('camera.starting')],
  'camera-setup': [CAMERA, waitForText('coaching.ready'), waitForTimeout(1500)],
  'camera-options': [CAMERA, press('camera.options')],
  'camera-countdown': [CAMERA, press('camera.start'), waitForTimeout(400)],
  'camera-recording': [CAMERA, ...startTake, waitForText('coaching.offCenter')],
  'camera-paused': [CAMERA, ...startTake, ({ page }) => page.getByTestId('prompter').click()],
  'camera-last-line': [`${CAMERA}&scene=good`, ...startTake, skipToLastLine, waitForTimeout(6000)],
  'camera-no-script': ['/camera', ...startTake, waitForTimeout(1000)],
  'camera-no-face': [`${CAMERA}&scene=noFace`, waitForText('coaching.noFace')],
  'camera-clipping': [`${CAMERA}&scene=clipping`, waitForText('coaching.clipping')],
  'camera-meter-lost': [`${CAMERA}&scene=meterLost`, waitForText('camera.meterLost')],
  'camera-low-storage': [`${CAMERA}&storage=low`, press('camera.start')],
  'camera-last-minute': [
    `${CAMERA}&scene=good&recorder=lastMinute`,
    ...startTake,
    waitForTimeout(5000),
  ],
  'camera-stopping': [
    `${CAMERA}&recorder=slowStop`,
    ...startTake,
    waitForTimeout(1000),
    press('camera.stop'),
  ],

  'review-analyzing': ['/take/demo-analyzing?demo=1', waitForText('review.analyzing')],
  'review-ready': [REVIEW, waitForScores],
  'review-moment': [REVIEW, pressMoment],
  'review-explanation': [REVIEW, press('categories.audio'), scrollBy(200)],
  'review-chart': [REVIEW, pressMoment, scrollBy(480)],
  'review-notes': [REVIEW, waitForText('review.notes'), waitForTimeout(500), scrollBy(2000)],
  'review-long': ['/take/demo-long?demo=1', waitForText('review.chart'), scrollBy(540)],
  'review-no-moment': ['/take/demo-poor?demo=1', waitForScores],
  'review-no-notes': ['/take/demo-clean?demo=1', waitForText('review.noNotes'), scrollBy(2000)],
  'review-not-scored': ['/take/demo-silent?demo=1', press('categories.audio')],
  'review-failed': ['/take/demo-failed?demo=1', waitForText('review.failedTitle')],
  'review-missing': ['/take/demo-missing?demo=1', waitForText('review.missingTitle')],
  'review-stopped-early': ['/take/demo-interrupted?demo=1', waitForScores],
  'review-saving': [`${REVIEW}&gallery=slow`, press('review.save')],
  'review-saved': [REVIEW, press('review.save')],
  'review-gallery-denied': [`${REVIEW}&gallery=denied`, press('review.save')],
  'review-confirm': [REVIEW, press('review.deleteLabel')],
  'review-not-found': ['/take/unknown', waitForText('review.notFoundTitle')],

  'takes-loading': ['/takes?database=slow', waitForSkeleton],
  'takes-error': ['/takes?database=readError', waitForButton('common.retry')],
  'takes-empty': ['/takes', waitForText('takes.emptyTitle')],
  'takes-list': ['/takes?demo=1', waitForTestId('take-row')],
  'takes-placeholder-and-failed': ['/takes?demo=1', waitForTestId('take-row'), scrollBy(3000)],
  'takes-filtered': ['/takes?demo=1', selectFilter(2)],
  'takes-no-result': ['/takes?demo=1', selectFilter(4), waitForText('takes.noMatchTitle')],

  'settings-top': [SETTINGS, waitForButton('settings.language')],
  'settings-middle': [SETTINGS, waitForButton('settings.language'), scrollBy(480)],
  'settings-bottom': [SETTINGS, waitForButton('settings.language'), scrollBy(3000)],
  'settings-language': [SETTINGS, press('settings.language')],
  'settings-pace': [SETTINGS, press('settings.defaultPace')],
  'settings-scoring': [SETTINGS, press('scoring.title')],
  'settings-confirm': [SETTINGS, press('settings.deleteAll')],
  'settings-nothing-stored': ['/settings', waitForText('settings.nothingStored'), scrollBy(3000)],

  'app-database-failed': ['/?database=broken', waitForText('errors.databaseTitle')],
  'app-database-newer': ['/?database=newer', waitForButton('common.retry')],
  'app-unexpected-error': ['/?database=corrupt', waitForText('errors.unexpectedTitle')],
  'app-unknown-route': ['/unknown', waitForText('errors.routeTitle')],
};
