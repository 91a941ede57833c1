import { useNavigation } from '@react-navigation/native';
import { isMonitoring } from '../domain/reconnect';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { Button } from './Button';
import { Message } from './Message';
import { Centred } from './Screen';

export function NoReadings(message) {
  const navigation = useNavigation();
  const isInSession = useStore(useServices().connection.state, ({ status }) =>
    isMonitoring(status),
  );
  return (
    <Centred>
      <Message {...message} />
      {!isInSession && (
        <Button
          label="Connect"
          onPress={() =>
            navigation.navigate('Live', { screen: 'Connect', initial: false })
          }
        />
      )}
    </Centred>
  );
}
