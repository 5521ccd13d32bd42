import {
  AuthorizationStatus,
  EventType,
  type AndroidChannel,
  type Event,
  type ForegroundServiceTask,
  type Notification,
  type Trigger,
} from 'react-native-notify-kit';

export function isService({ android }: Notification) {
  return android?.asForegroundService;
}

/** As on Android, only stopping the service removes the service's notification. */
export class FakeNotifyKit {
  displayed: Notification[] = [];
  readonly scheduled = new Map<string, Notification & { trigger?: Trigger }>();
  readonly channels = new Map<string, AndroidChannel>();
  authorizationStatus = AuthorizationStatus.AUTHORIZED;
  shouldRejectService = false;
  runningTaskCount = 0;
  sendBackgroundEvent = async (_event: Event) => {};
  private runServiceTask = async (_notification: Notification) => {};

  onForegroundEvent = jest.fn();
  openAlarmPermissionSettings = jest.fn();
  openNotificationSettings = jest.fn();
  requestPermission = jest.fn();
  getInitialNotification = async () => null;
  getChannels = jest.fn().mockImplementation(async () => [...this.channels.values()]);
  getDisplayedNotifications = jest
    .fn()
    .mockImplementation(async () => this.displayed.map(({ id }) => ({ id })));
  getNotificationSettings = jest.fn().mockImplementation(async () => ({
    authorizationStatus: this.authorizationStatus,
    android: {},
    ios: {},
  }));

  onBackgroundEvent(observer: FakeNotifyKit['sendBackgroundEvent']) {
    this.sendBackgroundEvent = observer;
  }

  registerForegroundService(task: ForegroundServiceTask) {
    this.runServiceTask = task;
  }

  async createChannel(channel: AndroidChannel) {
    this.channels.set(channel.id, channel);
    return channel.id;
  }

  async createTriggerNotification(notification: Notification, trigger: Trigger) {
    this.scheduled.set(notification.id!, { ...notification, trigger });
    return notification.id!;
  }

  async getTriggerNotificationIds() {
    return [...this.scheduled.keys()];
  }

  async cancelTriggerNotification(id: string) {
    this.scheduled.delete(id);
  }

  async displayNotification(notification: Notification) {
    if (isService(notification) && !this.displayed.some(isService)) {
      if (this.shouldRejectService) throw new Error('ForegroundServiceStartNotAllowedException');
      this.runningTaskCount++;
      void this.runServiceTask(notification).then(() => this.runningTaskCount--);
    }
    this.displayed = [...this.displayed.filter(({ id }) => id !== notification.id), notification];
    await this.sendBackgroundEvent({ type: EventType.DELIVERED, detail: { notification } });
    return notification.id!;
  }

  async cancelDisplayedNotification(id: string) {
    this.displayed = this.displayed.filter(
      (notification) => notification.id !== id || isService(notification),
    );
  }

  async stopForegroundService() {
    this.displayed = this.displayed.filter((notification) => !isService(notification));
  }
}
