import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LocationFaultNotice } from '../../components/LocationFaultNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../domain/numberText';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import { ConsentCard, PromiseOrConsent } from './ConsentCard';
import { PrecisionCard } from './PrecisionCard';
import { RetentionCard } from './RetentionCard';

const WHAT_IS_KEPT = [
  [
    'Locations',
    'In an encrypted file of their own. Its key never leaves this phone.',
  ],
  [
    'Your name and e-mail',
    'In your profile. They go out with each report that you send.',
  ],
  [
    'Your dose record',
    'In a file with no name or place. It is backed up, and moves to a new phone.',
  ],
  [
    'Who can see them',
    'Whoever can unlock this phone can see both your name and your locations.',
  ],
];

const ERASE_CONFIRMATION = {
  title: 'Erase all locations?',
  message:
    'Every stored location and its key are removed for good. Your dose record stays as it is.',
  confirmLabel: 'Erase',
};

function StoredCount() {
  const { locations } = useServices();
  const { data: count, hasFailed } = useStoredData(
    locations.count,
    locations.changes,
  );
  if (hasFailed) {
    return <AppText variant="strong">They cannot be counted right now</AppText>;
  }
  return (
    <AppText variant="strong">
      {count === null
        ? 'Counting…'
        : `${formatCount(count, 'location')} stored`}
    </AppText>
  );
}

export function LocationPrivacyScreen({ navigation }) {
  const { locations } = useServices();
  const action = useAction();
  const erase = () => action.run(locations.eraseAll, ERASE_CONFIRMATION);

  return (
    <Screen
      title="Location privacy"
      onBack={navigation.goBack}
      footer={
        action.hasFailed && (
          <Notice tone="trouble" title="That change was not completed">
            The phone’s storage is locked or failing. Try again.
          </Notice>
        )
      }
    >
      <LocationFaultNotice
        actionLabel="Erase and start afresh"
        onAction={erase}
      />
      <PromiseOrConsent />
      <Card title="What is kept where">
        {WHAT_IS_KEPT.map(([what, where]) => (
          <View key={what} accessible>
            <AppText variant="strong">{what}</AppText>
            <AppText>{where}</AppText>
          </View>
        ))}
      </Card>
      <Card title="Stored locations">
        <StoredCount />
        <Button kind="danger" label="Erase all locations" onPress={erase} />
      </Card>
      <PrecisionCard run={action.run} />
      <RetentionCard run={action.run} />
      <ConsentCard run={action.run} />
    </Screen>
  );
}
