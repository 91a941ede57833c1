import { screen } from '@testing-library/react-native';
import { openApp, saveSetting } from '../support/screens';

describe('9. Profile validation', () => {
  it.each([
    ['Name', '  ', /Enter your name/],
    ['Report e-mail (optional)', 'records@', /valid e-mail address/],
  ])(
    'blocks saving %s as %j, with an error under the field',
    async (label, text, error) => {
      const rig = await openApp();
      const before = new Map(rig.phone.keyValues);
      await saveSetting(label, text);
      expect(screen.getByLabelText(label).parent).toHaveTextContent(error);
      expect(rig.phone.keyValues).toEqual(before);
    },
  );
});
