const { default: TestSequencer } = require('@jest/test-sequencer');

// It runs once for each platform, and imports every screen.
const FIRST_TEST_FILE_NAME = 'accessibility-labels.test.tsx';

/** Starts one worker on each platform. With a cold cache, two would compile the same modules. */
module.exports = class PlatformSequencer extends TestSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const isFirst = ({ path }) => path.endsWith(FIRST_TEST_FILE_NAME);
    return [...sortedTests.filter(isFirst), ...sortedTests.filter((test) => !isFirst(test))];
  }
};
