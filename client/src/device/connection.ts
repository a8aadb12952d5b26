import NetInfo from "@react-native-community/netinfo";

// Left on, the reachability check polls a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (listener: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
