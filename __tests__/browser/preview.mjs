import { expect } from '@playwright/test';

/** Opens the preview, and gives the moves that a person makes in it. */
export async function openPreview(page) {
  await page.goto('/');
  const phone = page.getByRole('main', { name: 'Phone' });
  const panel = page.getByRole('complementary');

  const inFront = page.locator(':visible:not([aria-hidden=true] *)');
  const text = wanted =>
    phone.getByText(wanted, { exact: true }).and(inFront).first();
  const see = wanted => expect(text(wanted)).toBeVisible();
  const press = name =>
    phone.getByRole('button', { name, exact: true }).first().click();
  const type = (label, value) =>
    phone.getByLabel(label, { exact: true }).fill(value);

  const openTab = name => phone.getByRole('tab', { name }).click();

  return {
    phone,
    panel,
    text,
    see,
    press,
    type,
    openTab,
    setRate: rate => panel.getByLabel('Simulated rate').fill(rate),
    toggle: label => panel.getByLabel(label, { exact: true }).click(),
    async onboard(name = 'Sample Wearer') {
      for (const step of [
        'Get started',
        'Allow Bluetooth',
        'Allow location',
        'Allow notifications',
      ]) {
        await press(step);
      }
      await type('Name', name);
      await press('Save and continue');
    },
    async connect() {
      await press(/AtomFast/);
      await see('0.10 µSv/h');
    },
    async saveSetting(label, value) {
      await openTab('Settings');
      await type(label, value);
      await press('Save');
      await see('Saved');
    },
    async openFirstHour(atEachLevel) {
      await openTab('History');
      for (const [level, unit] of ['year', 'month', 'day', 'hour'].entries()) {
        await see(new RegExp(`^Dose by ${unit}`));
        await atEachLevel?.(level);
        await press(/measured/);
      }
    },
    async loadYear() {
      await panel
        .getByRole('button', { name: 'Load a year of readings' })
        .click();
      await expect(panel.getByRole('status')).toContainText('is loaded', {
        timeout: 120_000,
      });
    },
  };
}
