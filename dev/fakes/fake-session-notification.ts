import type {
  NotificationAction,
  SessionNotificationContent,
} from '../../src/domain/notifications/session-notification-content';
import type {
  NotificationEventListener,
  SessionNotification,
} from '../../src/services/notifications';

export class FakeSessionNotification implements SessionNotification {
  content?: SessionNotificationContent;
  private listener?: NotificationEventListener;

  async setContent(content: SessionNotificationContent | undefined): Promise<void> {
    this.content = content;
  }

  setEventListener(listener: NotificationEventListener): void {
    this.listener = listener;
  }

  async pressAction(action: NotificationAction): Promise<void> {
    if (!this.content?.actions.includes(action)) {
      throw new Error(`the notification has no action "${action}"`);
    }
    await this.listener?.(action);
  }

  async reportPhaseEndDelivery(): Promise<void> {
    await this.listener?.();
  }
}
