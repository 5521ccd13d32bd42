import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

declare global {
  interface Window {
    outputAnalyser?: AnalyserNode;
  }
}

/** Runs in the page. It puts an analyser in front of each context's destination. */
function installOutputAnalyser() {
  window.AudioContext = class extends AudioContext {
    constructor() {
      super();
      const analyser = this.createAnalyser();
      analyser.connect(this.destination);
      Object.defineProperty(this, 'destination', { value: analyser });
      window.outputAnalyser = analyser;
    }
  };
}

function measurePeak(page: Page) {
  return page.evaluate(() => {
    const samples = new Float32Array(2048);
    window.outputAnalyser?.getFloatTimeDomainData(samples);
    return Math.max(...samples);
  });
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installOutputAnalyser);
  await page.goto('/mixer?mode=focus');
  await page.getByRole('switch', { name: 'Ambience' }).click();
});

test('a saved mix makes sound after a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Save mix' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Evening Rain');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Name this mix')).toBeHidden();
  await page.goto('/mixer?mode=meditate');

  await page.getByRole('radio', { name: 'Evening Rain' }).click();

  await expect.poll(() => measurePeak(page)).toBeGreaterThan(0.005);
});

test('stopping the preview closes the audio context', async ({ page }) => {
  await page.getByRole('button', { name: 'Stop preview' }).click();

  await expect.poll(() => page.evaluate(() => window.outputAnalyser?.context.state)).toBe('closed');
});
