import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Message } from '../../components/Message';
import { Centred, Screen } from '../../components/Screen';

export const WelcomeScreen = ({ navigation }) => (
  <Screen
    title="Dosewarden"
    footer={
      <Button
        label="Get started"
        onPress={() => navigation.navigate('Bluetooth')}
      />
    }
  >
    <Centred>
      <Message icon={Logo} title="Know your dose">
        See the live dose rate, get an alarm when it would pass your yearly
        allowance, and keep a record of every reading.
      </Message>
      <Card title="What you need">
        <AppText>
          A KB Radar Atom Fast, Atom Swift or Atom Tag detector. There is no
          account to make.
        </AppText>
      </Card>
    </Centred>
  </Screen>
);
