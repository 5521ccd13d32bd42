import type { WatchContext } from '../../src/domain/watch/watch-context';
import type { WatchLink, WatchLinkChange, WatchMessage } from '../../src/services/watch-link';

const MAX_CONTEXT_BYTE_COUNT = 65_536;

export class FakeWatchLink implements WatchLink {
  /** Set it before a launch. `installWatchApp` also tells a running app. */
  isWatchAppInstalled = false;
  /** JSON by message id. Set an entry to deliver a message while JavaScript is not running. */
  readonly inbox = new Map<string, string>();
  readonly sentContexts: WatchContext[] = [];
  private listener?: (change: WatchLinkChange) => void;

  hasWatchApp(): boolean {
    return this.isWatchAppInstalled;
  }

  async readMessages(): Promise<WatchMessage[]> {
    return Array.from(this.inbox, ([id, json]) => ({ id, json }));
  }

  async removeMessages(messageIds: string[]): Promise<void> {
    for (const id of messageIds) this.inbox.delete(id);
  }

  async sendContext(json: string): Promise<void> {
    if (!this.isWatchAppInstalled) throw new Error('the watch app is not installed');
    const byteCount = new TextEncoder().encode(json).length;
    if (byteCount > MAX_CONTEXT_BYTE_COUNT) throw new Error(`json has ${byteCount} bytes`);
    this.sentContexts.push(JSON.parse(json) as WatchContext);
  }

  setChangeListener(listener: (change: WatchLinkChange) => void): void {
    this.listener = listener;
  }

  installWatchApp(): void {
    this.isWatchAppInstalled = true;
    this.listener?.('watch');
  }

  /** Puts a message in the inbox and tells the running app. */
  deliverMessage({ id, json }: WatchMessage): void {
    this.inbox.set(id, json);
    this.listener?.('inbox');
  }
}
