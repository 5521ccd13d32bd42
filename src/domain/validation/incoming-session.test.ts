import { buildSession } from '../../../test/builders/records';
import { incomingSessionSchema } from './incoming-session';

test.each([
  [{ utcOffsetMin: 1080 }, 'In a time zone that does not exist'],
  [{ utcOffsetMin: -1080 }, 'In a time zone that does not exist'],
  [{ startedAt: '0001-01-01T00:00:00.000Z' }, 'Outside the years 1900 to 2199'],
  [{ endedAt: '9999-12-31T00:00:00.000Z' }, 'Outside the years 1900 to 2199'],
  [{ actualSec: 59 }, 'Shorter than 1 minute'],
  [{ actualSec: 1561 }, 'longer than the time from start to end'],
])('rejects a session with %j', (fields, message) => {
  expect(() => incomingSessionSchema.parse({ ...buildSession(), ...fields })).toThrow(message);
});
