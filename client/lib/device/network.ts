import NetInfo from "@react-native-community/netinfo";

// By default NetInfo pings a Google address. The app contacts no host but the user's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isConnected(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected !== false;
}

export function watchConnection(
  onChange: (connected: boolean) => void,
): () => void {
  return NetInfo.addEventListener((state) =>
    onChange(state.isConnected !== false),
  );
}
