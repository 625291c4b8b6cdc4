const { default: Sequencer } = require('@jest/test-sequencer');
const { partition, union, uniqBy } = require('lodash');

function getProjectName(test) {
  return test.context.config.displayName.name;
}

/**
 * With an empty cache, every worker that starts a screen test compiles React Native. This order
 * lets one worker compile it for each platform, while the others run the Node tests.
 */
module.exports = class CompileOnceSequencer extends Sequencer {
  sort(tests) {
    const [nodeTests, platformTests] = partition(
      super.sort(tests),
      (test) => getProjectName(test) === 'node',
    );
    return union(uniqBy(platformTests, getProjectName), nodeTests, platformTests);
  }
};
