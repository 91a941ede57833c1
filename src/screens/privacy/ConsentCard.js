import { Card } from '../../components/Card';
import { LocationPromise } from '../../components/LocationPromise';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { formatDateTime } from '../../domain/periodText';
import { activeConsent, canSendReports } from '../../domain/profile';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

/** The promise is only shown while it is true. */
export function PromiseOrConsent() {
  const { clock, profile } = useServices();
  const { identity } = useStore(profile.state);
  const consent = activeConsent(identity);
  if (consent === null) {
    return <LocationPromise />;
  }
  return (
    <Notice title="Your reports include locations">
      {identity.reportEmail} sees your name and whereabouts together, for
      readings after {formatDateTime(consent.givenAtSec, clock.zone())}. You can
      turn this off below.
    </Notice>
  );
}

export function ConsentCard({ run }) {
  const { profile } = useServices();
  const { identity } = useStore(profile.state);

  const give = () =>
    run(() => profile.giveLocationConsent(identity), {
      title: 'Include locations in reports?',
      message: `${identity.reportEmail} will see your name and your whereabouts together, and so can whoever runs the relay. This covers readings from now on, until you turn it off or change the e-mail or relay address.`,
      confirmLabel: 'Include',
    });

  return (
    <Card title="Reports">
      <SwitchRow
        label="Include locations in reports"
        hint={
          canSendReports(identity)
            ? 'The recipient then sees your name and whereabouts together.'
            : 'Set a report e-mail and a relay in Settings first.'
        }
        value={activeConsent(identity) !== null}
        disabled={!canSendReports(identity)}
        onChange={isOn =>
          isOn ? give() : run(profile.withdrawLocationConsent)
        }
      />
    </Card>
  );
}
