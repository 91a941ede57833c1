import { Notice } from '../../components/Notice';

export const DeletionFailedNotice = () => (
  <Notice tone="trouble" title="Could not delete">
    The phone’s storage is locked or failing. Try again.
  </Notice>
);
