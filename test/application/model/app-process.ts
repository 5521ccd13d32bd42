import { createApplication, type Application } from '../../../src/application/create-application';
import type { FakeServices } from '../../harness/fake-services';

/** One run of the app. After a kill, its calls to these services have no effect and never return. */
export class AppProcess {
  readonly application: Application;
  isAlive = true;

  /** The process is killed in place of the service call that follows `remainingCallCount` calls. */
  constructor(
    services: FakeServices,
    public remainingCallCount: number,
    private readonly onKill: (isInUpdate: boolean) => void,
  ) {
    services.clock.cancelTimers();
    this.application = createApplication({
      ...services,
      commandQueue: this.interceptCalls(services.commandQueue),
      database: this.interceptCalls(services.database),
      notifications: this.interceptCalls(services.notifications),
      watchLink: this.interceptCalls(services.watchLink),
    });
  }

  kill({ isInUpdate = false } = {}) {
    this.isAlive = false;
    this.onKill(isInUpdate);
  }

  private interceptCalls<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get:
        (_, methodName) =>
        (...parameters: unknown[]): unknown => {
          if (this.remainingCallCount-- === 0) this.kill({ isInUpdate: true });
          if (!this.isAlive) return new Promise(() => {});
          return Reflect.apply(
            Reflect.get(service, methodName) as () => unknown,
            service,
            parameters,
          );
        },
    });
  }
}
