import NetInfo from "@react-native-community/netinfo";

export function watchNetwork(
  onChange: (isConnected: boolean) => void,
): () => void {
  // Left alone, NetInfo probes a Google address. Only our own server matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
}
