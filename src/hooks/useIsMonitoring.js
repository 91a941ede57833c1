import { isMonitoring } from '../domain/reconnect';
import { useServices } from './useServices';
import { useStore } from './useStore';

export function useIsMonitoring() {
  const { connection } = useServices();
  return useStore(connection.state, ({ status }) => isMonitoring(status));
}
