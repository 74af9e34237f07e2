/** Replaces WebSocket in Jest. It connects nowhere; a test plays the server's side. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentFrames: string[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(frame: string) {
    this.sentFrames.push(frame);
  }

  close() {
    this.isClosed = true;
  }

  receiveTags(tags: string[]) {
    this.onmessage?.({ data: JSON.stringify({ tags }) });
  }
}
