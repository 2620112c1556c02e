import { addNetworkStateListener } from 'expo-network';

/** Reports whether the device has a network, which does not mean that our server answers. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
  return () => subscription.remove();
}
