import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo on iOS tests the connection by calling Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

let connected = true;

export const isOnline = () => connected;

export const watchConnection = (onChange) =>
  NetInfo.addEventListener((state) => {
    connected = state.isConnected !== false;
    onChange();
  });
