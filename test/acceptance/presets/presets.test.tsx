import { screen } from 'expo-router/testing-library';

import { editMix } from '../../../src/application/sound/current-sound';
import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { RAIN_MIX } from '../../../src/domain/sound/built-in-mixes';
import { buildFocusPreset, buildMix } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { seedDatabase } from '../../harness/launch-application';
import { pressControl, typeText } from '../../harness/operate-controls';
import { pressButton, renderApp, runAndFlush } from '../../harness/render-app';

const BOX = DEFAULT_PRESETS.breathe;

/** Opens the focus presets, among them the custom preset "Writing". */
async function openPresets() {
  const services = createFakeServices();
  await seedDatabase(services, (transaction) =>
    transaction.putRecords('presets', [buildFocusPreset({ name: 'Writing' })]),
  );
  await renderApp(services, '/presets');
  return services;
}

test('acceptance check 6: an inhale of 0 blocks saving, with an error on the inhale field', async () => {
  const { storage } = await renderApp(createFakeServices(), '/presets/new?mode=breathe');
  await typeText('Name', 'Evening');

  await typeText('Inhale', '0');
  await pressButton('Save');

  expect(screen.getByLabelText('Inhale')).toHaveProp(
    'accessibilityHint',
    'Choose a value from 0.5 to 20',
  );
  expect(storage.getRecords('presets').filter(({ builtIn }) => !builtIn)).toEqual([]);
});

test.each([
  ['breathe', 'Exhale', '4.2', 'Use steps of 0.5'],
  ['breathe', 'Length', '', 'Choose a value from 1 to 60'],
  ['focus', 'Work', '181', 'Choose a value from 1 to 180'],
  ['meditate', 'Settle-in', '301', 'Choose a value from 0 to 300'],
  ['focus', 'Name', 'deep work', 'Another preset has this name'],
  ['focus', 'Name', 'x'.repeat(41), 'Use at most 40 characters'],
])('the %s editor explains why %s cannot be "%s"', async (mode, label, text, expected) => {
  await renderApp(createFakeServices(), `/presets/new?mode=${mode}`);

  await typeText(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('asks for a missing name at Save', async () => {
  await renderApp(createFakeServices(), '/presets/new');

  await pressButton('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('saves a number typed with a decimal comma', async () => {
  const { storage } = await renderApp(createFakeServices(), `/presets/${BOX.id}`);

  await typeText('Inhale', '5,5');
  await pressButton('Save');

  expect(storage.getRecord('presets', BOX.id)).toMatchObject({ inhale: 5.5 });
});

test('saves an open-ended meditation whose hidden length was invalid', async () => {
  const { storage } = await renderApp(createFakeServices(), '/presets/new?mode=meditate');
  await typeText('Name', 'Dawn');
  await typeText('Length', '0');

  await pressControl('radio', 'Open-ended');
  await pressButton('Save');

  expect(storage.getRecords('presets').map(({ name }) => name)).toContain('Dawn');
});

test('returns to the mode with the saved setup selected', async () => {
  await renderApp(createFakeServices());
  await pressButton('Increase Work');
  await pressButton('Save as preset');

  await typeText('Name', 'Email');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Preset' })).toHaveAccessibilityValue({
    text: 'Email',
  });
});

test('puts the mix that a preset names in the mixer', async () => {
  await renderApp(createFakeServices(), `/presets/${DEFAULT_PRESETS.focus.id}`);

  await pressButton('Sound');
  await pressControl('radio', 'Low Tide');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Mixer: Low Tide' })).toBeOnTheScreen();
});

test('says before "Save as preset" that a fourth mix cannot be saved with it', async () => {
  const services = createFakeServices();
  const mixes = ['A', 'B', 'C'].map((name) => buildMix({ name }));
  await seedDatabase(services, ({ putRecords }) => putRecords('mixes', mixes));
  const application = await renderApp(services);
  await runAndFlush(() => editMix(application, { mode: 'focus' }, RAIN_MIX));
  await pressButton('Increase Work');

  await pressButton('Save as preset');

  expect(screen.getByText('This mix cannot be saved')).toBeOnTheScreen();
});

test('offers no "Save as preset" for an unchanged preset', async () => {
  await renderApp(createFakeServices());

  expect(screen.queryByRole('button', { name: 'Save as preset' })).toBeNull();
});

test('moves a preset up', async () => {
  await openPresets();
  await pressButton('Reorder');

  await pressButton('Move Writing up');

  expect(screen.getAllByRole('button', { name: /^Move .* up$/ })[2]).toHaveAccessibleName(
    'Move Writing up',
  );
});

test('deletes a custom preset after a confirmation', async () => {
  await openPresets();
  await pressButton('Writing');

  await pressButton('Delete preset');
  await pressButton('Delete');

  expect(screen.getByRole('header', { name: 'Presets' })).toBeOnTheScreen();
  expect(screen.queryByText('Writing')).toBeNull();
});

test('offers no deletion of a built-in preset', async () => {
  await openPresets();

  await pressButton('Pomodoro');

  expect(screen.queryByRole('button', { name: 'Delete preset' })).toBeNull();
});

test('resets a built-in preset to its original values', async () => {
  await renderApp(createFakeServices(), `/presets/${BOX.id}`);
  await typeText('Inhale', '9');

  await pressButton('Reset to original');

  expect(screen.getByLabelText('Inhale')).toHaveDisplayValue('4');
});

test('shows the not-found screen for the link of a deleted preset', async () => {
  await renderApp(createFakeServices(), '/presets/deleted-id');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

describe('an unsaved name', () => {
  async function renameWriting() {
    const services = await openPresets();
    await pressButton('Writing');
    await typeText('Name', 'Editing');
    return services;
  }

  test('stays in the editor after a failed write', async () => {
    const services = await renameWriting();
    services.database.isDiskFull = true;

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Editing');
  });

  test('stays in the editor after Back and Keep editing', async () => {
    await renameWriting();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Editing');
  });

  test('is dropped after Back and Discard', async () => {
    await renameWriting();

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Writing' })).toBeOnTheScreen();
  });

  test('is also guarded in an editor that was opened by a link', async () => {
    await renderApp(createFakeServices(), '/presets/new');
    await typeText('Name', 'Editing');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});
