import {
  createAuthenticationError,
  decodeBackupFile,
  encodeBackupFile,
  encodePassword,
  IV_BYTE_COUNT,
  passwordSchema,
  SALT_BYTE_COUNT,
  type BackupFile,
} from '../../../domain/transfer/backup/backup-file';
import {
  decodeBackupPayload,
  encodeBackupPayload,
  type Backup,
  type BackupData,
} from '../../../domain/transfer/backup/backup-payload';
import type { DeviceData } from '../../../domain/transfer/backup/plan-mode-screens';
import {
  planRestore,
  type MergeChoices,
  type RestoreMode,
  type RestorePlan,
} from '../../../domain/transfer/backup/plan-restore';
import type { DeliveryResult, FileDestination } from '../../../domain/transfer/delivery';
import {
  createFileSizeError,
  MAX_BACKUP_BYTE_COUNT,
} from '../../../domain/transfer/transfer-error';
import type { BatchedTask, StepRunner } from '../../../primitives/batched-task';
import { formatDay } from '../../../text/time/format-day';
import type { Core } from '../../core';
import type { Application } from '../../create-application';
import { loadHistoryStats } from '../../history/history-stats';
import { getToday } from '../../history/today';
import { requestNotificationAccess } from '../../notifications/notification-access';
import { isAnyReminderOn } from '../../notifications/reminders';
import { getSetup, refreshSetups } from '../../presets/setups';
import { runWithRepair } from '../../storage/repair-database';
import type { Transaction } from '../../storage/transaction';
import { deliverFile, pickFile } from '../files';
import { createStepRunner, type ProgressListener } from '../progress';
import { getDeviceData, resetUserRecords } from '../user-data';

const MIME_TYPE = 'application/octet-stream';

async function buildPayload(core: Core, runStep: StepRunner): Promise<Uint8Array> {
  const { badges } = await loadHistoryStats(core);
  const nowMs = core.services.clock.getNowMs();
  const setups = core.storage.getRecords('setups').map(({ id }) => getSetup(core, id));
  const data = { ...getDeviceData(core.storage), setups };
  return runStep(0, 1, encodeBackupPayload(data, badges, nowMs));
}

async function encryptBackup(
  core: Core,
  password: string,
  runStep: StepRunner,
): Promise<Uint8Array> {
  const { cipher } = core.services;
  const salt = cipher.createRandomBytes(SALT_BYTE_COUNT);
  const iv = cipher.createRandomBytes(IV_BYTE_COUNT);
  // The payload is serialized while another thread derives the key.
  const [key, payload] = await Promise.all([
    cipher.deriveKey(encodePassword(password), salt),
    buildPayload(core, runStep),
  ]);
  return encodeBackupFile({ salt, ...(await cipher.encryptData(key, iv, payload)) });
}

/** Encrypts the user's data and opens the share sheet or the save dialog. */
export async function createBackup(
  core: Core,
  password: string,
  destination: FileDestination = 'share',
  onProgress?: ProgressListener,
): Promise<DeliveryResult> {
  const runStep = createStepRunner(core, onProgress);
  const bytes = await encryptBackup(core, passwordSchema.parse(password), runStep);
  // A larger backup could not be restored.
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) throw createFileSizeError(MAX_BACKUP_BYTE_COUNT);
  const name = `focus-timer-backup-${formatDay(getToday(core), 'iso')}.fbk`;
  return deliverFile(core, { name, bytes }, MIME_TYPE, destination);
}

export interface PickedBackupFile extends BackupFile {
  name: string;
}

/** Resolves with undefined when the user closes the picker. */
export async function pickBackupFile(core: Core): Promise<PickedBackupFile | undefined> {
  const file = await pickFile(core, MAX_BACKUP_BYTE_COUNT);
  return file && { name: file.name, ...decodeBackupFile(file.bytes, file.name) };
}

/** Decrypts and validates `file`, and loads the history that a preview compares it with. */
export async function unlockBackup(
  core: Core,
  file: BackupFile,
  password: string,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const { cipher } = core.services;
  const key = await cipher.deriveKey(encodePassword(password), file.salt);
  const payload = await cipher.decryptData(key, file);
  if (!payload) throw createAuthenticationError();
  await core.storage.loadHistory();
  return createStepRunner(core, onProgress)(0, 1, decodeBackupPayload(payload));
}

export interface RestorePreview {
  plan: RestorePlan;
  /** The sessions that would change without the user's choices. */
  sessionChanges: RestorePlan['sessions']['changes'];
}

/** Returns what `restoreBackup` would do to `storedData`. It writes nothing. */
export async function previewRestore(
  core: Core,
  storedData: DeviceData,
  backup: BackupData,
  mode: RestoreMode,
  choices?: MergeChoices,
): Promise<RestorePreview> {
  const nowMs = core.services.clock.getNowMs();
  const buildPlan = (planChoices?: MergeChoices): Promise<RestorePlan> =>
    createStepRunner(core)(0, 1, planRestore(storedData, backup, mode, nowMs, planChoices));
  const defaultPlan = await buildPlan();
  const plan = choices ? await buildPlan(choices) : defaultPlan;
  return { plan, sessionChanges: defaultPlan.sessions.changes };
}

/** Writes in one transaction. An active session continues, and is logged when it ends. */
export async function restoreBackup(
  application: Application,
  backup: BackupData,
  mode: RestoreMode,
  choices?: MergeChoices,
  onProgress?: ProgressListener,
): Promise<void> {
  const { storage, services, sessionController, sessionDeletion } = application;

  function* collectChanges(transaction: Transaction): BatchedTask<void> {
    const nowMs = services.clock.getNowMs();
    const plan = yield* planRestore(getDeviceData(storage), backup, mode, nowMs, choices);
    const presets = plan.presets.records;
    const mixes = plan.mixes.records;
    if (mode === 'replace') resetUserRecords(transaction);
    else refreshSetups(application, transaction, { presets, mixes });
    transaction.putRecords('sessions', plan.sessions.records);
    transaction.putRecords('presets', presets);
    transaction.putRecords('mixes', mixes);
    transaction.putRecords('setups', plan.modeScreens.setups);
    transaction.setValue('selectedLabels', plan.modeScreens.selectedLabels);
    transaction.setValue('settings', plan.settings);
  }

  await storage.loadHistory();
  const writeBackup = (): Promise<void> =>
    storage.runBulkTransaction(collectChanges, createStepRunner(application, onProgress));
  if (mode === 'replace') await runWithRepair(application, writeBackup);
  else await writeBackup();
  sessionDeletion.dismissUndo();
  await sessionController.refreshSession();
  // On a new phone, a restored reminder would otherwise stay silent until the first session.
  if (isAnyReminderOn(application)) {
    await requestNotificationAccess(application).catch(
      application.errorReporter.createHandler('notifications'),
    );
  }
}
