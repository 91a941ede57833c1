import { useNavigation } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Message } from '../../components/Message';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

export function NotConnectedCard() {
  const navigation = useNavigation();
  const { connection } = useServices();
  const isLost = useStore(connection.state, ({ status }) => status === 'lost');
  return (
    <Card tone={isLost ? 'trouble' : null}>
      <Message
        icon={BluetoothOff}
        title={isLost ? 'Disconnected' : 'Not connected'}
      >
        {isLost
          ? 'The detector sent nothing usable for two minutes. You are not being monitored.'
          : 'Connect your detector to see the dose rate and get alarms.'}
      </Message>
      <Button label="Connect" onPress={() => navigation.navigate('Connect')} />
    </Card>
  );
}
