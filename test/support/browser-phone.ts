import { type Credentials, credentials } from '@cleatbook/domain/family/entry';
import type { Browser, BrowserContextOptions, Locator, Page } from '@playwright/test';

export interface PhoneOptions extends BrowserContextOptions {
  /** Starts signed in as this member, with the first pull stored. */
  as?: Credentials;
  path?: string;
  /** Where the phone's clock starts. It runs on from there, and `page.clock` moves it. */
  time?: string;
  /** 2 is 200% type. */
  textZoom?: number;
}

type Name = string | RegExp;

/** The preview in a browser context of its own, driven as a user would: by what is on screen. */
export class BrowserPhone {
  /** Errors and warnings from the page. A failed request is not one: going offline is part of life. */
  readonly complaints: string[] = [];
  readonly page: Page;
  private readonly serverUrl: string;

  private constructor(page: Page, serverUrl: string) {
    this.page = page;
    this.serverUrl = serverUrl;
    page.on('pageerror', (error) => this.complaints.push(String(error.stack)));
    page.on('console', (message) => {
      const isComplaint =
        ['error', 'warning'].includes(message.type()) && !message.text().startsWith('Failed to load resource');
      if (isComplaint) this.complaints.push(message.text());
    });
  }

  static async open(
    browser: Browser,
    previewUrl: string,
    serverUrl: string,
    { as, path = '/', time, textZoom, ...options }: PhoneOptions = {},
  ): Promise<BrowserPhone> {
    const localStorage = [{ name: 'serverPort', value: new URL(serverUrl).port }];
    if (as) localStorage.push({ name: 'credentials', value: JSON.stringify(credentials.parse(as)) });
    const context = await browser.newContext({
      baseURL: previewUrl,
      viewport: { width: 402, height: 874 },
      locale: 'en-US',
      timezoneId: 'America/New_York',
      storageState: {
        cookies: [],
        origins: [{ origin: previewUrl, localStorage }],
      },
      ...options,
    });
    const phone = new BrowserPhone(await context.newPage(), serverUrl);
    const { page } = phone;
    if (time) await page.clock.install({ time });
    if (textZoom)
      await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 16 * textZoom } });
    // A path with a query may be a form, which reads its record once on opening and so needs the first pull before that.
    const initialPath = as && path.includes('?') ? '/' : path;
    await page.goto(initialPath);
    if (as) await phone.stored('value/lastSyncAt');
    if (initialPath !== path) await page.goto(path);
    return phone;
  }

  button(name: Name): Locator {
    return this.role('button', name);
  }

  role(role: Parameters<Page['getByRole']>[0], name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Text on the screen in front. Those beneath it stay mounted. */
  text(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Locates a button, tab, chip, switch or link by its accessible name. */
  getControl(name: Name): Locator {
    const others = (['tab', 'radio', 'checkbox', 'switch', 'link'] as const).map((role) => this.role(role, name));
    return others.reduce((all, next) => all.or(next), this.button(name));
  }

  async tap(name: Name): Promise<void> {
    await this.getControl(name).click();
  }

  /** Types into fields by their labels. */
  async fill(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:MM`. */
  async pickDateTime(label: string, value: string): Promise<void> {
    await this.tap(new RegExp(`^${label}: `));
    await this.page.getByLabel(/^Pick a (date|time)$/).fill(value);
    await this.tap('Done');
  }

  async swipeLeft(row: Locator): Promise<void> {
    await row.hover();
    const { x = 0, y = 0, width = 0, height = 0 } = (await row.boundingBox()) ?? {};
    await this.page.mouse.move(x + width - 30, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 160, y + height / 2, { steps: 8 });
    await this.page.mouse.up();
  }

  /** Airplane mode. The page itself stays reachable, as an installed app does. */
  async setOffline(isOffline: boolean): Promise<void> {
    const pattern = `${this.serverUrl}/**`;
    await (isOffline
      ? this.page.route(pattern, (route) => route.abort('internetdisconnected'))
      : this.page.unroute(pattern));
    await this.page.evaluate((onLine) => {
      Object.defineProperty(navigator, 'onLine', { value: onLine, configurable: true });
      dispatchEvent(new Event(onLine ? 'online' : 'offline'));
    }, !isOffline);
  }

  /** Waits until a key or a value in the phone's storage holds this text. */
  async stored(text: string): Promise<void> {
    for (let tries = 0; !(await this.storage()).includes(text); tries++) {
      if (tries > 600) throw new Error(`The phone never stored ${text}`);
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }

  /** All of the phone's storage, as text. */
  storage(): Promise<string> {
    return this.page.evaluate(async () => {
      if (!(await indexedDB.databases()).some(({ name }) => name === 'keyval-store')) return '';
      const opening = indexedDB.open('keyval-store');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const store = opening.result.transaction('keyval').objectStore('keyval');
      const [keys, values] = [store.getAllKeys(), store.getAll()];
      await new Promise((resolve) => (values.onsuccess = resolve));
      opening.result.close();
      return [...keys.result, ...values.result].join('\n');
    });
  }
}
