import testSequencer from '@jest/test-sequencer';

function isRoutesTest({ path }) {
  return path.endsWith('routes.test.tsx');
}

/**
 * The routes test loads the whole app, once for each platform. Started first, each fills its project's
 * transform cache on a worker of its own. Otherwise all workers compile the same modules side by side.
 */
export default class RoutesFirstSequencer extends testSequencer.default {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return [
      ...sortedTests.filter(isRoutesTest),
      ...sortedTests.filter(test => !isRoutesTest(test)),
    ];
  }
}
