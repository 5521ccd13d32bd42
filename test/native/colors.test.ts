import { AndroidConfig } from 'expo/config-plugins';
import path from 'node:path';

import appConfig from '../../app.config';
import { PALETTES } from '../../src/ui/theme/tokens';
import getWidgetConfig from '../../targets/widgets/expo-target.config';
import { PROJECT_DIRECTORY } from './run-command';

const RESOURCE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'modules/timer-widgets/android/src/main/res',
);

describe.each([
  ['light', 'values'],
  ['dark', 'values-night'],
] as const)('the %s theme', (themeName, valuesDirectory) => {
  const { accents, background, text, secondaryText } = PALETTES[themeName];

  test('colors the iOS widgets', () => {
    expect(getWidgetConfig(appConfig).colors).toMatchObject({
      $widgetBackground: { [themeName]: background },
      focus: { [themeName]: accents.focus },
      meditate: { [themeName]: accents.meditate },
      breathe: { [themeName]: accents.breathe },
    });
  });

  test('colors the Android widget', async () => {
    const resources = await AndroidConfig.Resources.readResourcesXMLAsync({
      path: path.join(RESOURCE_DIRECTORY, valuesDirectory, 'colors.xml'),
    });

    expect(AndroidConfig.Colors.getColorsAsObject(resources)).toEqual({
      timer_background: background,
      timer_text: text,
      timer_secondary_text: secondaryText,
      timer_focus: accents.focus,
      timer_meditate: accents.meditate,
      timer_breathe: accents.breathe,
    });
  });
});
