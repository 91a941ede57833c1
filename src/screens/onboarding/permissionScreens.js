import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import MapPin from 'lucide-react-native/icons/map-pin';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LocationPromise } from '../../components/LocationPromise';
import { Message } from '../../components/Message';
import { Centred, Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

// The next step follows whatever the answer: Live and Connect say what is missing.
function AskButton({ label, permission, onAnswered }) {
  const { access } = useServices();
  return (
    <Button
      label={label}
      onPress={() => access.request(permission).then(onAnswered)}
    />
  );
}

export function BluetoothScreen({ navigation }) {
  const { access } = useServices();
  return (
    <Screen
      title="Step 1 of 4"
      onBack={navigation.goBack}
      footer={
        <AskButton
          label="Allow Bluetooth"
          permission="bluetooth"
          onAnswered={() => navigation.navigate('Location')}
        />
      }
    >
      <Centred>
        <Message icon={Bluetooth} title="Reach your detector">
          Dosewarden uses Bluetooth to find your detector and receive its
          readings, also while the phone is locked.
        </Message>
        {access.bluetoothNeedsLocation() && (
          <>
            <AppText>
              This version of Android asks for that as location. The next step
              decides whether any is stored.
            </AppText>
            <LocationPromise />
          </>
        )}
      </Centred>
    </Screen>
  );
}

export function LocationScreen({ navigation }) {
  const { access, settings } = useServices();
  const action = useAction();

  // A refusal is stored: on older Android, Bluetooth has already granted location.
  const choose = locationPrecision =>
    action.run(async () => {
      await settings.save({ locationPrecision });
      if (locationPrecision !== 'off') {
        await access.request('location');
      }
      navigation.navigate('Notifications');
    });

  return (
    <Screen
      title="Step 2 of 4"
      onBack={navigation.goBack}
      footer={
        <>
          {action.hasFailed && (
            <AppText variant="label" tone="trouble">
              Your choice could not be saved. Check that the phone has free
              space.
            </AppText>
          )}
          <Button label="Allow location" onPress={() => choose('exact')} />
          <Button
            kind="secondary"
            label="Continue without location"
            onPress={() => choose('off')}
          />
        </>
      }
    >
      <Centred>
        <Message icon={MapPin} title="Add a place to each reading">
          Everything else works without it.
        </Message>
        <LocationPromise />
      </Centred>
    </Screen>
  );
}

export const NotificationsScreen = ({ navigation }) => (
  <Screen
    title="Step 3 of 4"
    onBack={navigation.goBack}
    footer={
      <AskButton
        label="Allow notifications"
        permission="notifications"
        onAnswered={() => navigation.navigate('ProfileSetup')}
      />
    }
  >
    <Centred>
      <Message icon={Bell} title="Hear it from your pocket">
        Notifications bring you alarms while the phone is locked, and tell you
        if monitoring ever stops.
      </Message>
    </Centred>
  </Screen>
);
