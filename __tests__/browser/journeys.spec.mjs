import { expect, test } from '@playwright/test';
import { openPreview } from './preview.mjs';

async function startMonitoring(page) {
  const app = await openPreview(page);
  await app.onboard();
  await app.connect();
  return app;
}

test('a newcomer connects and gets an alarm', async ({ page }) => {
  const app = await startMonitoring(page);
  await app.setRate('0,2');
  await app.see('Dose rate alarm');
  await expect(app.panel.getByLabel('What the phone did')).toContainText(
    'Sound: alarm tone',
  );
});

test('readings are still there after a reload', async ({ page }) => {
  const app = await startMonitoring(page);
  await app.see(/^1 reading/);
  await app.press('Disconnect');
  await app.see('Not connected');
  await page.waitForTimeout(500);
  const stored = await app.text(/measured$/).textContent();
  await page.reload();
  await expect(app.text(/measured$/)).toHaveText(stored);
});

test('a swipe deletes a reading after a confirmation', async ({ page }) => {
  const app = await startMonitoring(page);
  await app.press('Disconnect');
  await app.openFirstHour();
  const { x, y } = await app.text(/^\d\d:\d\d:\d\d$/).boundingBox();
  await page.mouse.move(x + 200, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 10, { steps: 12 });
  await page.mouse.up();
  await app.press('Delete');
  await expect(app.text('No readings')).toBeVisible();
});

test('"Send now" reaches the inbox with its attachments', async ({ page }) => {
  const app = await startMonitoring(page);
  await app.saveSetting('Report e-mail (optional)', 'journey@example.org');
  await app.openTab('Reports');
  await app.press('Send now');
  await app.panel.getByText('journey@example.org').click();
  const href = await app.panel
    .getByRole('link', { name: /\.pdf$/ })
    .getAttribute('href');
  expect(await (await page.request.get(href)).text()).toMatch(/^%PDF/);
});

test('nothing calls a third party', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await startMonitoring(page);
  expect([...origins]).toEqual([baseURL]);
});
