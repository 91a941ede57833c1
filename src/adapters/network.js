import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // Before any other call: by default the library polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOffline: async () => (await NetInfo.fetch()).isConnected === false,
    subscribe: listener => NetInfo.addEventListener(() => listener()),
  };
}
