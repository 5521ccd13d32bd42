import { buildSession } from '../../../test/builders/records';
import { USER_DATA } from '../../../test/fixtures/version-1/user-data';
import { incomingSessionSchema } from './incoming-records';

test.each([
  [{ utcOffsetMin: 1080 }, 'In a time zone that does not exist'],
  [{ utcOffsetMin: -1080 }, 'In a time zone that does not exist'],
  [{ startedAt: '0001-01-01T00:00:00.000Z' }, 'Outside the years 1900 to 2199'],
  [{ updatedAt: '9999-12-31T23:59:59.999Z' }, 'After the year 2199'],
  [{ actualSec: 59 }, 'Shorter than 1 minute'],
  [{ actualSec: 86_401 }, 'longer than the time from start to end'],
])('rejects a session with %j', (fields, message) => {
  expect(() => incomingSessionSchema.parse({ ...buildSession(), ...fields })).toThrow(message);
});

test('accepts the sessions of version 1', () => {
  expect(incomingSessionSchema.array().safeParse(USER_DATA.sessions).error).toBeUndefined();
});

test('accepts an actualSec past the end, which version 1 imported', () => {
  const session = { ...buildSession(), actualSec: 86_400 };

  expect(incomingSessionSchema.safeParse(session).error).toBeUndefined();
});
