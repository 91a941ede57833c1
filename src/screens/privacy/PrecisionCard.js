import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

const PRECISIONS = [
  { value: 'exact', label: 'Exact', hint: 'As precise as the GPS is.' },
  {
    value: 'approximate',
    label: 'Approximate',
    hint: 'Rounded to about 1 km before it is stored.',
  },
  { value: 'off', label: 'Off', hint: 'The GPS is not used.' },
];

export function PrecisionCard({ run }) {
  const { access, settings } = useServices();
  const precision = useStore(
    settings.state,
    ({ locationPrecision }) => locationPrecision,
  );
  const isPermitted = useStore(access.state, ({ location }) => location);

  const choose = locationPrecision =>
    run(async () => {
      if (locationPrecision !== 'off' && !isPermitted) {
        await access.request('location');
      }
      await settings.save({ locationPrecision });
    });

  return (
    <Card title="Precision">
      <Choice
        label="Precision"
        options={PRECISIONS}
        value={precision}
        onChange={choose}
      />
      <AppText variant="caption">
        This applies to new readings. The GPS runs only while monitoring.
      </AppText>
      {precision !== 'off' && !isPermitted && (
        <Notice
          tone="neutral"
          title="Location permission is denied"
          actionLabel="Open settings"
          onAction={access.openAppSettings}
        >
          Readings are saved without a location.
        </Notice>
      )}
    </Card>
  );
}
