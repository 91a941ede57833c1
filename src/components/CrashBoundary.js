import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { Button } from './Button';
import { Message } from './Message';
import { Screen } from './Screen';

// An error in rendering would otherwise end the process and monitoring with it.
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.log.note('screen-crashed', error);
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Screen title="Dosewarden">
        <Message icon={CircleAlert} title="This screen failed">
          Monitoring and the alarm are not affected.
        </Message>
        <Button
          label="Back to the start"
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </Screen>
    );
  }
}
