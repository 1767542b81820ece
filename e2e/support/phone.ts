import path from 'node:path';
import { expect, test as baseTest } from '@playwright/test';
import { createInstance } from 'i18next';
import { namespaces } from '../../src/app/namespaces';
import { listScreenFaults } from './screenAudit';
import { installTextScale } from './textScale';

const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);
const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SAFE_AREA_INSETS = { top: 44, bottom: 24, left: 0, right: 0 };

function createTranslator(language) {
  const resources = Object.fromEntries(
    Object.entries(namespaces).map(([name, translations]) => [name, translations[language]]),
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    defaultNS: 'common',
    resources: { [language]: resources },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** The app in its own browser context. Locators match only the screen on top of the stack. */
class Phone {
  constructor(page, language) {
    this.page = page;
    this.language = language;
    /** Translates a key such as `alerts:title`, for tests that run in several languages. */
    this.t = createTranslator(language);
  }

  /** A string matches a part of the accessible name; the topmost match is returned. */
  getButton(name, options?) {
    return this.page.getByRole('button', { name, ...options }).last();
  }

  getText(text, options?) {
    return this.page.getByText(text, options).filter({ visible: true }).last();
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  pressButton(name, options?) {
    return this.getButton(name, options).click();
  }

  /** Takes `isAirplaneMode`, `isCameraDenied` and `areNotificationsDenied`. */
  updateSettings(changes) {
    return this.page.evaluate(value => window.phoneControls.updateSettings(value), changes);
  }

  /** Waits for an active scanner, then shows it `payload`. */
  async scanQrCode(payload) {
    await this.page.waitForFunction(() => window.phoneControls.qrScans.listeners.size > 0);
    await this.page.evaluate(value => window.phoneControls.qrScans.emit(value), payload);
  }

  async receiveSmsCode(code) {
    await this.page.waitForFunction(() => window.phoneControls.smsCodes.listeners.size > 0);
    await this.page.evaluate(value => window.phoneControls.smsCodes.emit(value), code);
  }

  getNotifications() {
    return this.page.evaluate(() => window.phoneControls.notifications.getValue());
  }

  pressNotification(notification) {
    return this.page.evaluate(
      value => window.phoneControls.notificationPresses.emit(value),
      notification,
    );
  }

  /** Returns the URLs opened and the texts shared. */
  getLaunches() {
    return this.page.evaluate(() => window.phoneControls.launches.getValue());
  }

  async restartApp() {
    await this.page.reload();
    await this.waitUntilLoaded();
  }

  /** Waits for the first screen and, when signed in, for the first sync. */
  async waitUntilLoaded() {
    await expect(this.page.getByRole('button').first()).toBeVisible();
    await expect(this.page.getByRole('progressbar', { name: this.t('loading') })).toHaveCount(0);
  }

  /** Writes `screenshots/<language>/<name>.png` at `TEXT_SCALE`, and audits the screen. */
  async saveScreenshot(name) {
    await this.page.evaluate(() => document.fonts.ready);
    expect.soft(await this.page.evaluate(listScreenFaults), name).toEqual([]);
    await this.page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, this.language, `${name}.png`),
      animations: 'disabled',
      caret: 'hide',
    });
  }
}

export const test = baseTest.extend({
  /** `openPhone(user?, { language, width })` opens the app, signed in as `user`. A page error fails the test. */
  openPhone: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(
      async (user, { language = 'en', width = Number(process.env.PHONE_WIDTH ?? 390) } = {}) => {
        // A zone other than the site's, so that a dependency on the phone's zone fails a test.
        const context = await browser.newContext({
          viewport: { width, height: 844 },
          locale: language,
          timezoneId: 'Europe/Paris',
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error => pageErrors.push(error.stack));
        await page.addInitScript(scale => sessionStorage.setItem('fontScale', scale), TEXT_SCALE);
        if (TEXT_SCALE !== 1) {
          await page.addInitScript(installTextScale, TEXT_SCALE);
        }
        const devTools = await context.newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
        const query = user ? `?phone=${encodeURIComponent(user.phone)}` : '';
        await page.goto(`${process.env.PREVIEW_URL}/phone.html${query}`);
        const phone = new Phone(page, language);
        await phone.waitUntilLoaded();
        return phone;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Declares a screenshot test once per language of `SCREENSHOT_LANGUAGES` (default `ko,en`). */
export function captureScreens(title, callback) {
  for (const language of (process.env.SCREENSHOT_LANGUAGES ?? 'ko,en').split(',')) {
    test(`${title} (${language})`, ({ openPhone }) =>
      callback((user, options) => openPhone(user, { language, ...options })));
  }
}

export { expect };
