import NetInfo from "@react-native-community/netinfo";

/** NetInfo reports null until it knows. That counts as online, so that a request is attempted. */
export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}
