import { runCommand } from './run-command';

test('every Kotlin file passes ktlint', () => {
  expect(runCommand('ktlint', ['modules/*/android/src/**/*.kt'])).toBe('');
});
