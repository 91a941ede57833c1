import { REPORTING } from '../support/rig';
import { openMonitoring, openTab, press } from '../support/screens';

const mockLoaded = [];

jest.mock('@cantoo/pdf-lib', () => {
  mockLoaded.push('pdf-lib');
  return jest.requireActual('@cantoo/pdf-lib');
});

it('loads no PDF code or font until a report is sent', async () => {
  const rig = await openMonitoring({
    profile: { ...REPORTING, reportFrequency: 'daily' },
  });
  await rig.pass(20);
  await openTab('Reports');
  expect([...mockLoaded, ...rig.made('font')]).toEqual([]);
  await press('Send now');
  expect([...mockLoaded, ...rig.made('font')]).toHaveLength(2);
});
