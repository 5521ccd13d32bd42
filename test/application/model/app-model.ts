import type { QueuedCommand } from '../../../src/domain/session/command';
import { applyTimerAction, findLongStopMs, restartTimer, type TimerAction } from './action-model';
import {
  getPlaceholderId,
  putSessions,
  type HistoryModel,
  type SessionModel,
} from './history-model';
import type { PlanName } from './plans';
import {
  buildSessionModel,
  countTime,
  createTimer,
  moveTimerBack,
  type TimerModel,
} from './timer-model';

/** What the app should have stored, and what it has yet to store. Each change makes a copy. */
export interface AppModel {
  timer?: TimerModel;
  history: HistoryModel;
  /** The offset of the phone's time zone. */
  utcOffsetMin: number;
  widgetPlanName: PlanName;
  receivedWatchIds: string[];
  queuedCommands: QueuedCommand[];
  watchInbox: SessionModel[];
  /** A kill loses these fields. */
  memory: { clockSetbackMs: number; deletedSessions: SessionModel[] };
}

export const INITIAL_MODEL: AppModel = {
  history: {},
  utcOffsetMin: -240,
  widgetPlanName: 'pomodoro',
  receivedWatchIds: [],
  queuedCommands: [],
  watchInbox: [],
  memory: { clockSetbackMs: 0, deletedSessions: [] },
};

function finishTimer(model: AppModel, timer: TimerModel): AppModel {
  const session = buildSessionModel(timer);
  const history = putSessions(model.history, session ? [session] : []);
  return { ...model, timer: undefined, history };
}

function advanceTimer(model: AppModel, nowMs: number): AppModel {
  if (!model.timer) return model;
  const timer = countTime(model.timer, nowMs);
  if (timer.status === 'over') return finishTimer(model, timer);
  // After a setback that no process measured, the timer continues from its last command.
  const setbackMs = model.timer.countedUntilMs - nowMs;
  return setbackMs > 0 ? { ...model, timer: moveTimerBack(model.timer, setbackMs) } : model;
}

function isUnlogged(planName: PlanName) {
  return planName === 'finalBreak' || planName === 'playback';
}

export function startTimer(model: AppModel, id: string, planName: PlanName, nowMs: number) {
  if (model.timer && model.timer.planName !== 'playback') return model;
  const widgetPlanName = isUnlogged(planName) ? model.widgetPlanName : planName;
  return { ...model, widgetPlanName, timer: createTimer(id, planName, nowMs, model.utcOffsetMin) };
}

export function applyAction(model: AppModel, action: TimerAction, nowMs: number) {
  if (!model.timer) return model;
  const timer = applyTimerAction(model.timer, action, nowMs);
  if (timer.status === 'over') return finishTimer(model, timer);
  const endsLongStop = findLongStopMs(model.timer, nowMs) && !findLongStopMs(timer, nowMs);
  if (!endsLongStop || isUnlogged(timer.planName)) return { ...model, timer };

  const keptTimer = applyTimerAction(model.timer, 'endAndKeep', nowMs);
  return {
    ...finishTimer(model, { ...keptTimer, id: getPlaceholderId(keptTimer) }),
    timer: restartTimer(timer, nowMs, model.utcOffsetMin),
  };
}

function applyWidgetCommand(model: AppModel, { type, sessionId, timestampMs }: QueuedCommand) {
  if (model.timer && timestampMs < model.timer.countedUntilMs) return model;
  const advancedModel = advanceTimer(model, timestampMs);
  if (type === 'start')
    return startTimer(advancedModel, sessionId, model.widgetPlanName, timestampMs);
  return sessionId === model.timer?.id ? applyAction(advancedModel, type, timestampMs) : model;
}

function applyClockSetback(model: AppModel): AppModel {
  const { timer, memory } = model;
  return {
    ...model,
    memory: { ...memory, clockSetbackMs: 0 },
    timer: timer && {
      ...moveTimerBack(timer, memory.clockSetbackMs),
      startedAtMs: timer.startedAtMs - memory.clockSetbackMs,
    },
  };
}

export function updateTimer(model: AppModel, nowMs: number): AppModel {
  const replayedModel = model.queuedCommands.reduce(applyWidgetCommand, applyClockSetback(model));
  return { ...advanceTimer(replayedModel, nowMs), queuedCommands: [] };
}

/** Playback ends once it has been paused for an hour, or at a launch that no command has caused. */
export function stopIdlePlayback(model: AppModel, nowMs: number, isLaunch: boolean): AppModel {
  if (model.timer?.planName !== 'playback') return model;
  const idleMs = nowMs - model.timer.countedUntilMs;
  const isIdle =
    model.timer.status === 'paused' ? idleMs >= 3_600_000 : isLaunch && idleMs >= 10_000;
  return isIdle ? applyAction(updateTimer(model, nowMs), 'stopPlayback', nowMs) : model;
}

export function receiveWatchInbox(model: AppModel): AppModel {
  const { history, receivedWatchIds, watchInbox } = model;
  const newSessions = watchInbox.filter(({ id }) => !receivedWatchIds.includes(id) && !history[id]);
  return {
    ...model,
    history: putSessions(history, newSessions),
    receivedWatchIds: [...receivedWatchIds, ...watchInbox.map(({ id }) => id)],
    watchInbox: [],
  };
}

export function setDeletedSessions(model: AppModel, deletedSessions: SessionModel[]): AppModel {
  return { ...model, memory: { ...model.memory, deletedSessions } };
}
