import { z } from "zod";

/** The server sends a frame at least every 25 seconds. */
const silenceTimeoutMs = 60_000;
const minReconnectDelayMs = 1000;
const maxReconnectDelayMs = 30_000;

const zFrame = z.object({ tags: z.array(z.string()) });

type EventConnectionOptions = {
  serverUrl: string;
  /** Resolves to a token that the server accepts, or to undefined when it cannot be reached. */
  getAccessToken: () => Promise<string | undefined>;
  /** Called on each connection, because events may have been missed before it. */
  onSubscribed: () => void;
  onTags: (tags: string[]) => void;
};

/** Keeps a WebSocket to /events open, and returns the function that closes it. */
export function openEventConnection(options: EventConnectionOptions): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = minReconnectDelayMs;
  let isClosed = false;

  function schedule(action: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onclose = socket.onmessage = socket.onopen = null;
    socket.close();
    socket = undefined;
  }

  function reconnect() {
    disconnect();
    schedule(() => void connect(), reconnectDelayMs * (0.5 + Math.random()));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, maxReconnectDelayMs);
  }

  async function connect() {
    const accessToken = await options.getAccessToken();
    if (isClosed) return;
    if (!accessToken) return reconnect();

    let isSubscribed = false;
    socket = new WebSocket(`${options.serverUrl.replace(/^http/, "ws")}/events`);
    socket.onopen = () => socket?.send(JSON.stringify({ accessToken }));
    socket.onclose = reconnect;
    socket.onmessage = (event) => {
      schedule(reconnect, silenceTimeoutMs);
      reconnectDelayMs = minReconnectDelayMs;
      if (!isSubscribed) options.onSubscribed();
      isSubscribed = true;
      options.onTags(zFrame.parse(JSON.parse(String(event.data))).tags);
    };
    schedule(reconnect, silenceTimeoutMs);
  }

  void connect();
  return () => {
    isClosed = true;
    disconnect();
  };
}
