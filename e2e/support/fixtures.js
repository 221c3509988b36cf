import { test as base, expect } from '@playwright/test';
import { servePreview } from '../../scripts/browser';

export { expect };

/** Every test also fails on a console complaint, or on a request that leaves the preview's server. */
export const test = base.extend({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await servePreview();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  page: async ({ page, previewUrl }, provide) => {
    const complaints = [];
    page.on('pageerror', error => complaints.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type()))
        complaints.push(message.text());
    });
    page.context().on('request', request => {
      if (new URL(request.url()).origin !== previewUrl)
        complaints.push(`Request to ${request.url()}`);
    });
    await provide(page);
    expect(complaints).toEqual([]);
  },
});
