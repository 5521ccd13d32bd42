/** The native module of both systems. `commands` is the content of its queue file. */
export class FakeWidgetsModule {
  /** The last snapshot on iOS, or the last entries on Android. */
  published: unknown;
  private replayListener?: (event: { requestId: string }) => void;
  private resolveReplay?: () => void;

  constructor(public commands: { id: string }[] = []) {}

  isBackgroundRestricted = async () => false;
  hasDeniedPrompt = async () => false;
  publishSnapshot = async (json: string) => void (this.published = JSON.parse(json));
  publishEntries = this.publishSnapshot;

  async readCommands() {
    return JSON.stringify(this.commands);
  }

  async removeCommands(commandIds: string[]) {
    this.commands = this.commands.filter(({ id }) => !commandIds.includes(id));
  }

  addListener(_eventName: 'onReplayRequest', listener: (event: { requestId: string }) => void) {
    this.replayListener = listener;
    return { remove: () => (this.replayListener = undefined) };
  }

  async finishReplay() {
    this.resolveReplay?.();
  }

  /** Resolves when an intent would return, after which iOS may suspend the app. */
  requestReplay() {
    return new Promise<void>((resolve) => {
      this.resolveReplay = resolve;
      this.replayListener?.({ requestId: 'request' });
    });
  }
}
