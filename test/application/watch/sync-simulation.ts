import type { Application } from '../../../src/application/create-application';
import type { Services } from '../../../src/services/services';
import type { WatchMessage } from '../../../src/services/watch-link';
import { buildWatchMessage } from '../../builders/watch';
import { flushPromises } from '../../fakes/flush-promises';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';

export const SYNC_EVENT_TYPES = [
  'finishSession',
  'restartWatch',
  'restartPhone',
  'schedulePhoneKill',
  'toggleWriteFailure',
  'deliverSession',
  'dropSession',
  'duplicateSession',
  'deliverContext',
  'dropContext',
  'duplicateContext',
] as const;

interface SyncEvent {
  type: (typeof SYNC_EVENT_TYPES)[number];
  /** Selects a message in transit, or the write before which the phone is killed. */
  index: number;
}

function removeMessage<Message>(messages: Message[], index: number) {
  return messages.splice(index % messages.length, 1).at(0);
}

function duplicateMessage<Message>(messages: Message[], index: number) {
  const message = removeMessage(messages, index);
  if (message) messages.push(message, message);
}

/** The real phone application, an unreliable link, and a model of the watch. */
export class WatchSyncSimulation {
  readonly services = createFakeServices();
  readonly finishedIds: string[] = [];
  /** The id of each row that was ever written to the sessions table, with any duplicates. */
  readonly writtenIds: string[] = [];
  outbox: WatchMessage[] = [];
  private readonly sessionsInTransit: WatchMessage[] = [];
  private readonly contextsInTransit = this.services.watchLink.sentContexts;
  private phoneProcess = { remainingWriteCount: 0 };

  async runEvent(event: SyncEvent) {
    if (event.type === 'restartPhone') await this.restartPhone();
    else this.applyEvent(event);
    await flushPromises();
  }

  /** Ends the faults, opens the phone app once, and delivers all that is in transit. */
  async deliverAllMessages() {
    this.services.database.isDiskFull = false;
    await this.restartPhone();
    while (this.sessionsInTransit.length + this.contextsInTransit.length > 0) {
      const type = this.sessionsInTransit.length > 0 ? 'deliverSession' : 'deliverContext';
      await this.runEvent({ type, index: 0 });
    }
  }

  private applyEvent({ type, index }: SyncEvent) {
    const { database } = this.services;
    if (type === 'finishSession') this.finishSession();
    if (type === 'restartWatch') this.sessionsInTransit.push(...this.outbox);
    if (type === 'schedulePhoneKill') this.limitPhoneWrites(index);
    if (type === 'toggleWriteFailure') database.isDiskFull = !database.isDiskFull;
    if (type === 'deliverSession') this.deliverSession(index);
    if (type === 'dropSession') removeMessage(this.sessionsInTransit, index);
    if (type === 'duplicateSession') duplicateMessage(this.sessionsInTransit, index);
    if (type === 'deliverContext') this.deliverContext(index);
    if (type === 'dropContext') removeMessage(this.contextsInTransit, index);
    if (type === 'duplicateContext') duplicateMessage(this.contextsInTransit, index);
  }

  private finishSession() {
    const message = buildWatchMessage();
    this.finishedIds.push(message.id);
    this.outbox.push(message);
    this.sessionsInTransit.push(message);
  }

  private deliverSession(index: number) {
    const message = removeMessage(this.sessionsInTransit, index);
    if (message) this.services.watchLink.deliverMessage(message);
  }

  private deliverContext(index: number) {
    const context = removeMessage(this.contextsInTransit, index);
    if (!context) return;
    this.outbox = this.outbox.filter(({ id }) => !context.acknowledgedIds.includes(id));
    this.sessionsInTransit.push(...this.outbox);
  }

  private limitPhoneWrites(writeCount: number) {
    const { phoneProcess } = this;
    phoneProcess.remainingWriteCount = Math.min(phoneProcess.remainingWriteCount, writeCount);
  }

  private restartPhone(): Promise<Application> {
    this.limitPhoneWrites(0);
    this.phoneProcess = { remainingWriteCount: Infinity };
    this.services.watchLink.isWatchAppInstalled = true;
    return launchApplication({ ...this.services, ...this.createProcessServices() });
  }

  /** Once the process is killed, each of its writes has no effect and never settles. */
  private createProcessServices(): Pick<Services, 'database' | 'watchLink'> {
    const { phoneProcess } = this;
    const { database, watchLink } = this.services;
    const runWrite = (write: () => Promise<void>) =>
      phoneProcess.remainingWriteCount-- > 0 ? write() : new Promise<void>(() => {});
    return {
      database: {
        readRows: (...query) => database.readRows(...query),
        salvageRows: (tableName) => database.salvageRows(tableName),
        writeChanges: async (changes) => {
          await runWrite(() => database.writeChanges(changes));
          for (const change of changes) {
            if (change.type !== 'put' || change.tableName !== 'sessions') continue;
            this.writtenIds.push(...change.rows.map(({ id }) => id));
          }
        },
      },
      watchLink: {
        hasWatchApp: () => watchLink.hasWatchApp(),
        readMessages: () => watchLink.readMessages(),
        removeMessages: (messageIds) => runWrite(() => watchLink.removeMessages(messageIds)),
        sendContext: (json) => runWrite(() => watchLink.sendContext(json)),
        setChangeListener: (listener) => watchLink.setChangeListener(listener),
      },
    };
  }
}
