import { editSession } from '../../../../src/application/history/session-editing';
import { movePreset, savePreset } from '../../../../src/application/presets/presets';
import { savePostClarity } from '../../../../src/application/session/session-summary';
import { updateSettings } from '../../../../src/application/settings/update-settings';
import { renameMix, saveMix } from '../../../../src/application/sound/mixes';
import { getUserData } from '../../../../src/application/transfer/user-data';
import { DAY_MS } from '../../../../src/domain/time/units';
import { buildFocusPreset, buildMix, buildSession } from '../../../builders/records';
import { createBackupBytes, restoreBytes } from '../../../harness/backup-bytes';
import { launchWithData, type FakeApplication } from '../../../harness/launch-with-data';

const SESSION = buildSession();
const PRESET = buildFocusPreset();
const MIX = buildMix({ name: 'Rain' });
const DATA = { sessions: [SESSION], presets: [PRESET], mixes: [MIX], settings: { haptics: 1 } };

test.each<[string, (application: FakeApplication) => Promise<unknown>]>([
  ['a note', (application) => editSession(application, SESSION.id, { note: 'Calm' })],
  ['a check-in', (application) => savePostClarity(application, SESSION.id, 7)],
  ['a preset', (application) => savePreset(application, { ...PRESET, workMin: 40 })],
  ['the order of presets', (application) => movePreset(application, PRESET.id, -1)],
  ['a mix', (application) => saveMix(application, { mode: 'focus' }, 'Rain')],
  ['the name of a mix', (application) => renameMix(application, MIX.id, 'Drizzle')],
  ['a setting', (application) => updateSettings(application, { haptics: 3 })],
])('Merge keeps %s that was changed after the clock was set back', async (_name, makeChange) => {
  const application = await launchWithData(DATA);
  application.services.clock.jumpTime(-365 * DAY_MS);
  await makeChange(application);
  const changedData = getUserData(application.storage);

  await restoreBytes(application, await createBackupBytes(DATA), 'merge');

  expect(getUserData(application.storage)).toEqual(changedData);
});
