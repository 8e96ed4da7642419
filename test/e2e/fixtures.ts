import {expect, test as base} from '@playwright/test';
import {AppDriver} from '../../dev/browser/AppDriver';

export const test = base.extend({
  baseURL: process.env.PREVIEW_URL,

  /** Fails the test on any console error, or any request that leaves the origin. */
  app: async ({page, baseURL}, provide) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && problems.push(message.text()),
    );
    page.on('request', request => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== new URL(baseURL).origin) {
        problems.push(`request to ${url}`);
      }
    });

    await provide(new AppDriver(page));

    expect(problems).toEqual([]);
  },
});
