import { AppText } from './AppText';
import { Card } from './Card';

export const LocationPromise = () => (
  <Card tone="well">
    <AppText variant="strong">
      Your locations stay on this phone, encrypted and apart from your name. No
      report, log, notification or backup holds them. You can erase them and
      keep your dose record.
    </AppText>
  </Card>
);
