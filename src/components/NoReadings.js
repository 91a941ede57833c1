import { useNavigation } from '@react-navigation/native';
import { useIsMonitoring } from '../hooks/useIsMonitoring';
import { Button } from './Button';
import { Message } from './Message';
import { Centred } from './Screen';

export function NoReadings(message) {
  const navigation = useNavigation();
  const isInSession = useIsMonitoring();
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
