import { LOG_SERIALIZERS } from './log-serializers';

test.each([
  ['connect ECONNREFUSED 192.0.2.1:5432', 'connect ECONNREFUSED [ip]:5432'],
  ['connect ECONNREFUSED ::1:5432', 'connect ECONNREFUSED [ip]'],
  ['no entry for host "2001:db8::7"', 'no entry for host "[ip]"'],
  [
    'Cannot load flags.json: adFrequency: Too small',
    'Cannot load flags.json: adFrequency: Too small',
  ],
])('logs the message "%s" as "%s"', (message, expected) => {
  expect(LOG_SERIALIZERS.err(new Error(message)).message).toBe(expected);
});

test('omits the additional properties of an error', () => {
  const error = Object.assign(new Error('Failed'), { headers: { authorization: 'Bearer secret' } });

  expect(Object.keys(LOG_SERIALIZERS.err(error))).toEqual(['type', 'message', 'stack']);
});
