import { isDeepStrictEqual } from 'node:util';

import type { QueuedCommand } from '../../../src/domain/session/command';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { flushPromises } from '../../fakes/flush-promises';
import { createFakeServices } from '../../harness/fake-services';
import type { AlertFault, ExpectedAlert } from './alert-rule';
import {
  INITIAL_MODEL,
  receiveWatchInbox,
  stopIdlePlayback,
  updateTimer,
  type AppModel,
} from './app-model';
import { AppProcess } from './app-process';
import { resolvePlaceholderIds, type SessionModel } from './history-model';
import { RecordingAudio } from './recording-audio';
import {
  getExpectedHistoryView,
  getExpectedNotificationView,
  getExpectedStreakDays,
  getExpectedTimerView,
  readHistoryView,
  readNotificationView,
  readTimerView,
  readWatchStreakDays,
} from './views';

type ModelChange = (model: AppModel) => AppModel;

function createServices(isAppRunning: () => boolean) {
  const services = createFakeServices();
  return { ...services, audio: new RecordingAudio(services.clock, isAppRunning) };
}

/** One phone with the real application layer on it, beside the model of what it should hold. */
export class Simulation {
  readonly services = createServices((): boolean => this.application !== undefined);
  /** Every state that the app may be in. A kill leaves open whether a write was committed. */
  models = [INITIAL_MODEL];
  readonly sentCommands: QueuedCommand[] = [];
  process?: AppProcess;
  backup?: { bytes: Uint8Array; sessions: SessionModel[] };
  /** True from a kill in an update until the app can next store an update. */
  mayHaveStaleNotifications = false;
  /** The same for a clock setback, or a kill in an update that changes the session's alerts. */
  mayLackNotifications = false;
  /** True from a kill, an interruption or a failed write, until the app can next open the device. */
  mayLackAudio = false;
  readonly alertFaults: { type: AlertFault; atMs: number }[] = [];
  uncheckedAlerts: ExpectedAlert[] = [];
  isSilenced = false;
  /** True from a launch until the app has read the stored session. */
  private isLaunching = false;
  /** The settings that the app last showed. */
  settings = DEFAULT_SETTINGS;

  constructor() {
    this.services.notifications.access = 'granted';
    this.services.watchLink.isWatchAppInstalled = true;
  }

  /** Undefined while the app is not running. */
  get application() {
    return this.process?.isAlive ? this.process.application : undefined;
  }

  get nowMs() {
    return this.services.clock.getNowMs();
  }

  get hasStorageFault() {
    const { isDiskFull, unreadableTableName } = this.services.database;
    return isDiskFull || unreadableTableName !== undefined;
  }

  launchApp(callCountBeforeKill: number) {
    this.applyChange((model) => ({ ...model, memory: INITIAL_MODEL.memory }));
    this.services.appState.setForeground(true);
    this.isLaunching = true;
    this.mayLackAudio = this.services.audio.shouldFailToStart;
    this.process = new AppProcess(this.services, callCountBeforeKill, (isInUpdate) =>
      this.handleKill(isInUpdate),
    );
  }

  private handleKill(isInUpdate: boolean) {
    this.mayLackAudio = true;
    this.recordAlertFault(isInUpdate ? 'killInUpdate' : 'kill');
    this.services.audio.releaseDevice();
  }

  recordAlertFault(type: AlertFault) {
    this.alertFaults.push({ type, atMs: this.nowMs });
  }

  applyChange(change: ModelChange) {
    this.models = this.models.map(change);
  }

  allowChange(change: ModelChange) {
    const models = this.models.flatMap((model) => [model, change(model)]);
    this.models = [...new Map(models.map((model) => [JSON.stringify(model), model])).values()];
  }

  /** A use case that resolves must make `change`, and one that rejects must change nothing. */
  async trackUseCase(useCase: Promise<unknown>, change: ModelChange) {
    try {
      const isResolved = await Promise.race([useCase.then(() => true), flushPromises()]);
      if (isResolved) return this.applyChange(change);
    } catch (error) {
      if (this.hasStorageFault) return;
      throw error;
    }
    if (this.application) throw new Error('useCase did not settle, and the app was not killed');
    this.allowChange(change);
  }

  /** Allows the writes that the app makes by itself to have been committed before a kill, or not. */
  allowInterruptedWrites() {
    this.allowChange((model) => updateTimer(model, this.nowMs));
    this.allowChange((model) => stopIdlePlayback(model, this.nowMs, this.isLaunching));
    this.allowChange(receiveWatchInbox);
    this.mayHaveStaleNotifications = true;
  }

  checkInvariants() {
    const { nowMs } = this;
    const { audio } = this.services;
    const storage = this.application?.storage;
    const canWrite = !this.services.database.isDiskFull;
    if (this.hasStorageFault) this.mayLackAudio = true;
    else if (audio.isDeviceHeld()) this.mayLackAudio = false;
    if (storage && !this.hasStorageFault) expect(storage.historyStatus.get()).toBe('loaded');

    if (storage?.loadStatus.get() === 'loaded') {
      this.settings = storage.getValue('settings');
      if (canWrite) {
        this.applyChange((model) => updateTimer(model, nowMs));
        this.applyChange((model) => stopIdlePlayback(model, nowMs, this.isLaunching));
        this.mayHaveStaleNotifications = false;
        this.mayLackNotifications = false;
      }
      this.isLaunching = false;
      this.keepMatchingModels(readTimerView(storage, nowMs), (model) =>
        getExpectedTimerView(model, nowMs),
      );
    }
    if (storage?.historyStatus.get() === 'loaded') {
      expect(storage.invalidRowKeys.get()).toEqual([]);
      if (canWrite) this.applyChange(receiveWatchInbox);
      const sessions = readHistoryView(storage);
      this.applyChange((model) => ({
        ...model,
        history: resolvePlaceholderIds(model.history, sessions),
      }));
      this.keepMatchingModels(sessions, getExpectedHistoryView);
      this.keepMatchingModels(readWatchStreakDays(this.services), getExpectedStreakDays);
    }
    if (!this.mayHaveStaleNotifications && !this.mayLackNotifications) {
      this.keepMatchingModels(readNotificationView(this.services), (model) =>
        getExpectedNotificationView(model, nowMs),
      );
    }
  }

  /** Fails when no model matches. */
  private keepMatchingModels(actual: unknown, getExpected: (model: AppModel) => unknown) {
    const models = this.models.filter((model) => isDeepStrictEqual(actual, getExpected(model)));
    if (models.length === 0) {
      const expected = this.models.map(getExpected);
      throw new Error(`no model matches: ${JSON.stringify({ actual, expected }, undefined, 2)}`);
    }
    this.models = models;
  }
}
