import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

export function DeletionFailedNotice() {
  const { fault } = useStore(useServices().locations.state);
  return (
    <Notice tone="trouble" title="Could not delete">
      {fault === 'unreadable'
        ? 'The stored locations cannot be read. Erase them first, in Settings under Location privacy.'
        : 'The phone’s storage is locked or failing. Try again.'}
    </Notice>
  );
}
