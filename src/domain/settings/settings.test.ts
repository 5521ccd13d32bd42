import { DEFAULT_SETTINGS, recoverSettings } from './settings';

test('resets only the invalid setting', () => {
  const settings = recoverSettings({ ...DEFAULT_SETTINGS, theme: 'dbrk', bellVolume: 35 });

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, theme: 'system', bellVolume: 35 });
});

test.each([undefined, null, 'text', [], {}, { analyticsOn: 'true' }, { analyticsOm: false }])(
  'turns analytics off for %j',
  (value) => {
    expect(recoverSettings(value).analyticsOn).toBe(false);
  },
);
