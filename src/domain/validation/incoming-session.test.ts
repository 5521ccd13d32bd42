import { buildSession } from '../../../test/builders/records';
import { clampSessionTimes, incomingSessionSchema } from './incoming-session';

test.each([
  [{ utcOffsetMin: 1080 }, 'invalid-utc-offset'],
  [{ utcOffsetMin: -1080 }, 'invalid-utc-offset'],
  [{ startedAt: '0001-01-01T00:00:00.000Z' }, 'unsupported-year'],
  [{ endedAt: '9999-12-31T00:00:00.000Z' }, 'unsupported-year'],
  [{ actualSec: 59 }, 'too-short'],
  [{ actualSec: 1561 }, 'exceeds-elapsed-time'],
])('rejects a session with %j', (fields, code) => {
  expect(() => incomingSessionSchema.parse({ ...buildSession(), ...fields })).toThrow(code);
});

test.each([
  [{ utcOffsetMin: -1080 }, { utcOffsetMin: -1079 }],
  [{ startedAt: '0001-01-01T00:00:00.000Z' }, { startedAt: '1900-01-01T00:00:00.000Z' }],
  [{ endedAt: '+010000-01-01T00:00:00.000Z' }, { endedAt: '2199-12-31T23:59:59.999Z' }],
  [{ actualSec: 0 }, { actualSec: 60 }],
  [{ actualSec: 3600 }, { endedAt: '2026-06-15T14:00:00.000Z' }],
  [{ actualSec: 1560 }, {}],
])('clamps a session with %j by changing only %j', (fields, expectedChanges) => {
  const session = { ...buildSession(), ...fields };

  expect(clampSessionTimes(session)).toEqual({ ...session, ...expectedChanges });
});
