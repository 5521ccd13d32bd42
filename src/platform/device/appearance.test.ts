import { createAppearance } from './appearance';

function createLibraries() {
  return {
    appearance: { setColorScheme: jest.fn() },
    systemUi: { setBackgroundColorAsync: jest.fn() },
  };
}

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('sets the native color scheme for "%s" to "%s"', async (colorScheme, expected) => {
  const libraries = createLibraries();

  await createAppearance(libraries).applyTheme(colorScheme, '#000000');

  expect(libraries.appearance.setColorScheme).toHaveBeenCalledWith(expected);
});

test('sets the background color of the root view', async () => {
  const libraries = createLibraries();

  await createAppearance(libraries).applyTheme('dark', '#11171F');

  expect(libraries.systemUi.setBackgroundColorAsync).toHaveBeenCalledWith('#11171F');
});
