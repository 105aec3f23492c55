import type { RevisionListener } from './syncServices';

/** React Native's constructor takes request headers, which the DOM typings do not declare. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const socketRevisionListener: RevisionListener = (subscription) => {
  const NativeWebSocket = WebSocket as NativeWebSocketConstructor;
  const url = `${subscription.apiBaseUrl.replace(/^http/, 'ws')}/sync/socket`;
  const socket = new NativeWebSocket(url, undefined, {
    headers: { Authorization: `Bearer ${subscription.sessionToken}` },
  });
  socket.onmessage = (event) => subscription.onPosition(JSON.parse(event.data));
  socket.onclose = () => subscription.onClose();

  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
};
