import { parseHex } from '../stand-ins/packets';
import { RelaySection } from './RelaySection';
import { SignalsSection } from './SignalsSection';
import { StorageSection } from './StorageSection';
import { LiveField, Section, Toggle } from './controls';

function DetectorSection({ world }) {
  const applyNumber = name => text => {
    const value = Number(text.replace(',', '.'));
    const isNumber = text !== '' && !Number.isNaN(value);
    if (isNumber) {
      world.update({ [name]: value });
    }
    return isNumber;
  };

  function applyPacket(text) {
    const rawPacket = parseHex(text);
    world.update({ rawPacket });
    return rawPacket !== null || text === '';
  }

  return (
    <Section title="Simulated detector">
      <LiveField
        label="Simulated rate (µSv/h)"
        initialText="0.10"
        problem="Type a number."
        apply={applyNumber('rateUSvH')}
      />
      <LiveField
        label="Raw packet (hex)"
        problem="Type whole bytes, like 10 00 3f."
        apply={applyPacket}
      />
      <LiveField
        label="Battery (%)"
        initialText="80"
        problem="Type a number."
        apply={applyNumber('batteryPct')}
      />
      <button
        onClick={() => world.update({ dropCount: world.get().dropCount + 1 })}
      >
        Drop the link
      </button>
      <Toggle world={world} name="isDetectorSilent" label="Go silent" />
      <Toggle
        world={world}
        name="isDetectorInRange"
        label="Detector out of range"
        isInverted
      />
    </Section>
  );
}

function PhoneSection({ world }) {
  // A permission is changed in the system's settings, so the app leaves and returns.
  function visitSystemSettings() {
    if (world.get().isAppVisible) {
      world.update({ isAppVisible: false });
      world.update({ isAppVisible: true });
    }
  }

  return (
    <Section title="Simulated phone">
      <Toggle
        world={world}
        name="isAppVisible"
        label="App in background"
        isInverted
      />
      <Toggle world={world} name="isBluetoothOn" label="Bluetooth on" />
      <Toggle world={world} name="isLocationOn" label="Location on" />
      <Toggle world={world} name="isOffline" label="Offline" />
      {['Bluetooth', 'Location', 'Notifications'].map(name => (
        <Toggle
          key={name}
          world={world}
          name={`${name.toLowerCase()}Permission`}
          label={`${name} permission`}
          onToggled={visitSystemSettings}
        />
      ))}
    </Section>
  );
}

export const Panel = ({ phone, signals, storage }) => (
  <>
    <h1>Control panel</h1>
    <p>
      The app is the real one. The phone and detector around it are simulated.
    </p>
    <div className="sections">
      <DetectorSection world={phone.world} />
      <PhoneSection world={phone.world} />
      <StorageSection phone={phone} storage={storage} />
      <SignalsSection phone={phone} signals={signals} />
      <RelaySection />
    </div>
  </>
);
