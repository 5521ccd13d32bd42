import { writeFile } from 'node:fs/promises';

import { FILE_SOUNDS, getSoundPath, renderAlertSound } from './render-alert-sounds';

async function writeAlertSounds(): Promise<void> {
  for (const sound of FILE_SOUNDS) {
    await writeFile(getSoundPath(sound), await renderAlertSound(sound));
  }
}

void writeAlertSounds();
