import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { RETENTION_SEC } from '../../domain/fix';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

const RETENTIONS = [
  {
    value: 'untilErased',
    label: 'Until erased',
    hint: 'They stay until you erase them.',
  },
  { value: 'year', label: 'A year', hint: 'Each is erased after 365 days.' },
  { value: 'month', label: '30 days', hint: 'Each is erased after 30 days.' },
];

function confirmationFor(retention) {
  const { label } = RETENTIONS.find(({ value }) => value === retention);
  return {
    title: `Erase locations older than ${label.toLowerCase()}?`,
    message:
      'They are removed for good, now and from now on. Your dose record stays as it is.',
    confirmLabel: 'Erase',
  };
}

export function RetentionCard({ run }) {
  const { locations, settings } = useServices();
  const retention = useStore(
    settings.state,
    ({ locationRetention }) => locationRetention,
  );

  function choose(locationRetention) {
    const isShorter =
      RETENTION_SEC[locationRetention] < RETENTION_SEC[retention];
    return run(
      async () => {
        await settings.save({ locationRetention });
        await locations.expire();
      },
      isShorter ? confirmationFor(locationRetention) : null,
    );
  }

  return (
    <Card title="Keep locations">
      <Choice
        label="Keep locations"
        options={RETENTIONS}
        value={retention}
        onChange={choose}
      />
    </Card>
  );
}
