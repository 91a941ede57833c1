// Visits every screen and state at three widths. The screenshots, in
// test-results/screens, are there to be looked at.
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { openPreview } from './preview.mjs';

const PHONES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const LONGEST_NAME = 'Żółść'.repeat(12);
const LONG_EMAIL = `${'radiation.protection.'.repeat(3)}x@example.org`;

function findLayoutFaults() {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(node =>
      node.checkVisibility(),
    );
  const isSmall = ({ width, height }) => Math.min(width, height) < 48;
  const isClipped = node =>
    node.getBoundingClientRect().right > innerWidth ||
    node.scrollWidth > node.clientWidth;
  return [
    ...shown(
      '#phone :is(button, [role=radio], [role=tab], input:not([role=switch]))',
    ).filter(node => isSmall(node.getBoundingClientRect())),
    ...shown('#phone :is(div, h1, h2)[dir=auto]').filter(isClipped),
  ].map(node => node.ariaLabel ?? node.textContent);
}

async function start(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  const app = await openPreview(page);

  async function check(name, expectedText) {
    await app.see(expectedText);
    await app.text(expectedText).scrollIntoViewIfNeeded();
    await app.phone.screenshot({
      path: `test-results/screens/${page.viewportSize().width}/${name}.png`,
    });
    const { violations } = await new AxeBuilder({ page })
      .include('#phone')
      .withTags(['wcag2a', 'wcag2aa'])
      // This one is about a desktop keyboard; a phone scrolls by touch.
      .disableRules('scrollable-region-focusable')
      .analyze();
    const faults = [
      ...errors,
      ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      ...(await page.evaluate(findLayoutFaults)),
    ];
    expect.soft(faults, name).toEqual([]);
  }
  return { app, check };
}

async function visitOnboarding({ page }) {
  const { app, check } = await start(page);
  for (const [index, step] of [
    'Get started',
    'Allow Bluetooth',
    'Allow location',
    'Allow notifications',
  ].entries()) {
    await check(`onboarding-${index}`, step);
    await app.press(step);
  }
  await app.press('Save and continue');
  await check('onboarding-profile', 'Enter your name.');
  await app.type('Name', 'Sample Wearer');
  await app.press('Save and continue');
  await check('connect-found', 'AtomFast (simulated)');
  await app.toggle('Bluetooth permission');
  await check('connect-denied', 'Connect a detector');
  await app.toggle('Bluetooth permission');
  await app.toggle('Bluetooth on');
  await check('connect-off', 'Bluetooth is off');
  await app.toggle('Detector out of range');
  await app.toggle('Bluetooth on');
  await check('connect-none', 'No detector found');
  await app.press('Back');
  await check('live-empty', 'Not connected');
  await app.openTab('History');
  await check('history-empty', /^No readings yet/);
  await app.openTab('Yearly');
  await check('yearly-empty', /^No readings in the last/);
  await app.openTab('Reports');
  await check('reports-empty', 'No report e-mail is set');
  await app.press('Open Settings');
  await expect(app.phone.getByLabel('Report e-mail')).toBeInViewport();
}

async function visitLive({ page }) {
  const { app, check } = await start(page);
  await app.onboard();
  await app.connect();
  await check('live-normal', 'Normal');
  await app.setRate('999.99');
  await check('live-alarm', '999.99 µSv/h');
  await app.panel
    .getByLabel('Raw packet')
    .fill('10 00 00 00 3f 00 00 00 00 00 00 05 16');
  await check('live-over-range', 'Over range');
  await app.press('Quiet for an hour');
  await app.openTab('Yearly');
  await check('yearly-at-least', 'May be higher');
  await app.openTab('History');
  await check('history-at-least', 'Peak over range');
  await app.openTab('Live');
  await app.toggle('Notifications permission');
  await app.toggle('Disk full');
  await check('live-warnings', 'Readings are not being saved');
  await app.toggle('Detector out of range');
  await check('live-no-data', 'No data');
  await page.clock.setSystemTime(Date.now() + 120_000);
  await check('live-disconnected', 'Disconnected');
}

async function visitHistory({ page }) {
  const { app, check } = await start(page);
  await app.onboard();
  await app.loadYear();
  await app.openTab('Yearly');
  await check('yearly', 'Within limit');
  await app.saveSetting('Annual allowance (mSv)', '0,1');
  await app.openTab('Yearly');
  await check('yearly-over', 'Over limit');
  await app.openFirstHour(level => check(`history-${level}`, 'Total dose'));
  await check('history-4', 'Total dose');
}

async function visitSettings({ page }) {
  const { app, check } = await start(page);
  await app.onboard(LONGEST_NAME);
  await app.connect();
  await app.press('Disconnect');
  await app.saveSetting('Report e-mail (optional)', LONG_EMAIL);
  await check('settings-top', 'Profile');
  await check('settings-end', /^Figures include/);
  await app.type('Annual allowance (mSv)', '1,5x');
  await app.press('Save');
  await check('settings-error', /^Enter a number/);
  await app.openTab('Reports');
  await app.press('Send now');
  await app.see('Sent');
  await check('reports', 'Next send');
  await app.panel.getByLabel('Who answers').selectOption('401');
  await app.press('Send now');
  await check('reports-failed', 'Retry');
  await app.openTab('Settings');
  await app.press(/^Location privacy/);
  await check('privacy-top', 'What is kept where');
  await check('privacy-end', 'Erase all locations');
  await app.phone
    .getByRole('switch', { name: 'Include locations in reports' })
    .click();
  await app.press('Include');
  await check('privacy-consent', 'Your reports include locations');
  await app.panel
    .getByRole('button', { name: 'Lose the location key' })
    .click();
  await app.press('Open Location privacy');
  await check('privacy-key-lost', 'Erase and start afresh');
}

for (const viewport of PHONES) {
  test.describe(`${viewport.width} points wide`, () => {
    test.use({ viewport });
    test(
      'onboarding, Connect and the empty tabs fit and are accessible',
      visitOnboarding,
    );
    test('Live fits and is accessible in every state', visitLive);
    test('a year of History fits and is accessible', visitHistory);
    test(
      'Settings, Reports and Location privacy fit and are accessible',
      visitSettings,
    );
  });
}
