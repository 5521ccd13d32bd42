import type { FakeServices } from '../../harness/fake-services';
import { advanceTime, pressButton } from '../../harness/render-app';

/** A transfer starts on a timer, after its activity indicator has rendered. */
export async function pressAndWait(services: FakeServices, buttonName: string) {
  await pressButton(buttonName);
  await advanceTime(services, 0);
}
