import { screen } from 'expo-router/testing-library';

import { SECOND_MS } from '../../../src/domain/time/units';
import { buildSession } from '../../builders/records';
import { renderWithSessions, suspendApp } from '../../harness/render-app';

test('the open tab shows a language that was chosen while the app was in the background', async () => {
  const { services } = await renderWithSessions([buildSession({ actualSec: 1500 })], '/history');
  expect(screen.getAllByText(/25 min/)).not.toHaveLength(0);

  services.device.languageTags = ['ja-JP'];
  await suspendApp(services, SECOND_MS);

  expect(screen.getAllByText(/25分/)).not.toHaveLength(0);
  expect(screen.queryAllByText(/25 min/)).toHaveLength(0);
});
