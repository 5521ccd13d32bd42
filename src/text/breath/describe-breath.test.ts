import { BUILT_IN_PRESETS } from '../../domain/presets/built-in-presets';
import { describePatternUse } from './describe-breath';

test('describes exactly the built-in patterns', () => {
  expect(BUILT_IN_PRESETS.filter(describePatternUse)).toEqual(
    BUILT_IN_PRESETS.filter(({ mode }) => mode === 'breathe'),
  );
});
