import { screen } from 'expo-router/testing-library';

import { startSetup } from '../../../src/application/session/start-session';
import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/units';
import { getPresetName } from '../../../src/text/presets/preset-names';
import { buildSession } from '../../builders/records';
import { createFakeServices, type FakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession, ONE_MINUTE_PRESET } from '../../harness/launch-with-session';
import { typeText } from '../../harness/operate-controls';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderWithSessions,
  suspendApp,
} from '../../harness/render-app';

const BUILT_IN_PRESET = DEFAULT_PRESETS.meditate;

async function changeLanguage(services: FakeServices, languageTag: string) {
  services.device.languageTags = [languageTag];
  await suspendApp(services, SECOND_MS);
}

function listLatinWords() {
  return screen.queryAllByText(/[a-z]{3}/).map(({ children }) => children);
}

async function openEditorInGerman() {
  const services = createFakeServices();
  services.device.languageTags = ['de-DE'];
  const { storage } = await renderApp(services, `/presets/${BUILT_IN_PRESET.id}`);
  return { services, getStoredName: () => storage.getRecord('presets', BUILT_IN_PRESET.id)?.name };
}

describe('a language that was chosen while the app was in the background', () => {
  test('shows in the open tab', async () => {
    const { services } = await renderWithSessions([buildSession({ actualSec: 1500 })], '/history');
    expect(screen.getAllByText(/25 min/)).not.toHaveLength(0);

    await changeLanguage(services, 'ja-JP');

    expect(screen.getAllByText(/25分/)).not.toHaveLength(0);
    expect(screen.queryAllByText(/25 min/)).toHaveLength(0);
  });

  test.each(['/meditate', '/badges', '/unknown'])('leaves no English on %s', async (route) => {
    const { services } = await renderWithSessions([buildSession()], route);

    await changeLanguage(services, 'ja-JP');

    expect(listLatinWords()).toEqual([]);
  });

  test('leaves no English in a running session', async () => {
    const services = createFakeServices();
    await startSetup(await launchApplication(services), 'meditate');
    await renderApp(services, '/session');

    await changeLanguage(services, 'ja-JP');

    expect(listLatinWords()).toEqual([]);
  });

  test('leaves no English in a summary', async () => {
    const { services } = await launchWithSession(ONE_MINUTE_PRESET);
    await renderApp(services, '/session');
    await advanceTime(services, MINUTE_MS);
    await pressButton('Skip');

    await changeLanguage(services, 'ja-JP');

    expect(listLatinWords()).toEqual([]);
  });

  test('keeps an unsaved note', async () => {
    const { services } = await renderWithSessions([], '/sessions/new');
    await typeText('Note', 'By the lake');

    await changeLanguage(services, 'de-DE');

    expect(screen.getByLabelText('Notiz')).toHaveDisplayValue('By the lake');
  });

  test('does not rename the built-in preset that is being edited', async () => {
    const { services, getStoredName } = await openEditorInGerman();

    await changeLanguage(services, 'en-US');
    await pressButton('Save');

    expect(getStoredName()).toBe(BUILT_IN_PRESET.name);
  });
});

test('typing the translated name of a built-in preset does not store the translation', async () => {
  const { getStoredName } = await openEditorInGerman();

  await typeText('Name', 'Abend');
  await typeText('Name', getPresetName(BUILT_IN_PRESET));
  await pressButton('Speichern');

  expect(getStoredName()).toBe(BUILT_IN_PRESET.name);
});
