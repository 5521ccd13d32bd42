import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { Application } from '../../../src/application/create-application';
import { adjustSetup, getSetup } from '../../../src/application/presets/setups';
import { ApplicationContext, useSelector } from '../../../src/application/react/hooks';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { runAndFlush, suspendApp } from '../../harness/render-app';

async function renderSelector<Value>(selectValue: (core: Application, nowMs: number) => Value) {
  const services = createFakeServices();
  const application = await launchApplication(services);
  const renderedValues: Value[] = [];
  renderHook(() => renderedValues.push(useSelector(selectValue)), {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ApplicationContext value={application}>{children}</ApplicationContext>
    ),
  });
  return { services, application, renderedValues };
}

describe('useSelector', () => {
  test('renders when a write changes the selected value', async () => {
    const { application, renderedValues } = await renderSelector(
      (core) => getSetup(core, 'focus').preset,
    );

    await runAndFlush(() => adjustSetup(application, 'focus', { workMin: 40 }));

    expect(renderedValues).toMatchObject([{ workMin: 25 }, { workMin: 40 }]);
  });

  test('does not render when the selector returns an equal new object', async () => {
    const { application, renderedValues } = await renderSelector((core) => ({
      ...getSetup(core, 'focus'),
    }));

    await runAndFlush(() => adjustSetup(application, 'meditate', { durationMin: 40 }));

    expect(renderedValues).toHaveLength(1);
  });

  test('passes the new time when the app returns to the foreground', async () => {
    const { services, renderedValues } = await renderSelector((_core, nowMs) => nowMs);
    const startMs = services.clock.getNowMs();

    await suspendApp(services, 5000);

    expect(renderedValues).toEqual([startMs, startMs + 5000]);
  });
});
