import { useState } from 'react';
import { useServices } from './useServices';

/** Runs what a wearer asked for, after a confirmation if one is given. */
export function useAction() {
  const { dialogs, log } = useServices();
  const [status, setStatus] = useState('idle');

  async function run(action, confirmation = null) {
    if (confirmation && !(await dialogs.confirm(confirmation))) {
      return;
    }
    setStatus('running');
    try {
      await action();
      setStatus('done');
    } catch (error) {
      log.note('action-failed', error);
      setStatus('failed');
    }
  }

  return {
    run,
    isRunning: status === 'running',
    isDone: status === 'done',
    hasFailed: status === 'failed',
  };
}
