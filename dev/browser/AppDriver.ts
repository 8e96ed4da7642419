import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {createI18n} from '../../src/i18n/createI18n';
import type {Language} from '../../src/models/settings';

const GESTURE_STEP_COUNT = 12;

export interface UploadedFile {
  name: string;
  content: string | Buffer;
}

function createPrefixPattern(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** Operates the preview as a user does: by role and accessible name. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  /** The last match, because a sheet comes after the screen that it covers. */
  findControl(
    namePrefix: string,
    role: 'button' | 'radio' | 'switch' = 'button',
  ): Locator {
    return this.page
      .getByRole(role, {name: createPrefixPattern(namePrefix)})
      .last();
  }

  async press(...namePrefixes: string[]): Promise<void> {
    for (const namePrefix of namePrefixes) {
      await this.findControl(namePrefix).click();
    }
  }

  select(namePrefix: string): Promise<void> {
    return this.findControl(namePrefix, 'radio').click();
  }

  findField(labelPrefix: string): Locator {
    const name = createPrefixPattern(labelPrefix);
    return this.page
      .getByRole('textbox', {name})
      .or(this.page.getByRole('searchbox', {name}));
  }

  fill(labelPrefix: string, text: string): Promise<void> {
    return this.findField(labelPrefix).fill(text);
  }

  async upload(buttonName: string, ...files: UploadedFile[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(buttonName),
    ]);
    await chooser.setFiles(
      files.map(({name, content}) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      })),
    );
  }

  /** Presses a button that shares a file, and resolves with that file. */
  async download(buttonName: string): Promise<UploadedFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.press(buttonName),
    ]);
    const chunks = await (await download.createReadStream()).toArray();
    return {name: download.suggestedFilename(), content: Buffer.concat(chunks)};
  }

  /** Drags from the center of `target`. */
  async drag(target: Locator, deltaX: number, deltaY: number): Promise<void> {
    await target.hover();
    const box = await target.boundingBox();
    if (!box) {
      throw new Error(`drag target ${target} has no bounding box`);
    }
    await this.page.mouse.down();
    await this.page.mouse.move(
      box.x + box.width / 2 + deltaX,
      box.y + box.height / 2 + deltaY,
      {steps: GESTURE_STEP_COUNT},
    );
    await this.page.mouse.up();
  }

  /** Moves two fingers horizontally, from one distance between them to another. */
  async pinch(
    center: {x: number; y: number},
    startDistance: number,
    endDistance: number,
  ): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
      const distance =
        startDistance +
        ((endDistance - startDistance) * step) / GESTURE_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          {id: 0, x: center.x - distance / 2, y: center.y},
          {id: 1, x: center.x + distance / 2, y: center.y},
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  waitForText(text: string): Promise<void> {
    return this.page.getByText(text).filter({visible: true}).first().waitFor();
  }
}
