import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { Notice } from './Notice';

const FAULTS = {
  unreadable: {
    title: 'Stored locations cannot be read',
    text: 'Their key is gone or no longer fits. New readings have no location until you erase them and start afresh.',
  },
  unavailable: {
    title: 'Locations are not being saved',
    text: 'Their storage is locked or failing, and will be tried again. If this lasts, erase them and start afresh.',
  },
};

export function LocationFaultNotice({ actionLabel, onAction }) {
  const { locations } = useServices();
  const fault = useStore(locations.state, state => state.fault);
  if (fault === null) {
    return null;
  }
  return (
    <Notice
      title={FAULTS[fault].title}
      actionLabel={actionLabel}
      onAction={onAction}
    >
      {FAULTS[fault].text} Your dose record is not affected.
    </Notice>
  );
}
