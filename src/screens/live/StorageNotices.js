import { useNavigation } from '@react-navigation/native';
import { LocationFaultNotice } from '../../components/LocationFaultNotice';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/numberText';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

const SAVE_FAULTS = {
  newer:
    'The dose record is from a newer version of Dosewarden, and is left as it is. Update the app.',
  unopenable:
    'The dose record will not open, and is left as it is. Check that the phone has free space.',
  writeFailed:
    'Free some space on the phone. Readings wait until then, as long as the app keeps running.',
};

export function StorageNotices() {
  const navigation = useNavigation();
  const { doseRecord, recorder } = useServices();
  const { fault, isLarge } = useStore(doseRecord.state);
  const { isFailing, lostReadingCount } = useStore(recorder.state);
  const saveFault = fault ?? (isFailing ? 'writeFailed' : null);

  return (
    <>
      {saveFault && (
        <Notice tone="trouble" title="Readings are not being saved">
          {SAVE_FAULTS[saveFault]} The alarm still works.
        </Notice>
      )}
      {lostReadingCount > 0 && (
        <Notice
          tone="trouble"
          title={`${formatCount(lostReadingCount, 'reading')} could not be kept`}
        >
          Storage failed for too long. Your totals are lower than your true
          dose.
        </Notice>
      )}
      {isLarge && (
        <Notice title="Stored data has passed 200 MB">
          To free space, delete days in History or erase locations in Settings.
        </Notice>
      )}
      <LocationFaultNotice
        actionLabel="Open Location privacy"
        onAction={() =>
          navigation.navigate('Settings', {
            screen: 'LocationPrivacy',
            initial: false,
          })
        }
      />
    </>
  );
}
