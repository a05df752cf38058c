const { default: DefaultSequencer } = require('@jest/test-sequencer');

function runsExpoCli(test) {
  return ['build', 'browser'].includes(test.context.config.displayName.name);
}

/** Starts the longest files first. Without cached timings, Jest would order them by size. */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return [
      ...sortedTests.filter(runsExpoCli),
      ...sortedTests.filter((test) => !runsExpoCli(test)),
    ];
  }
};
