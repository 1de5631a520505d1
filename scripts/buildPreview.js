// Builds the dev entry as a minified web bundle in dev/dist, for flow tests and the benchmark.
const { runExpo } = require('./expoCli');

runExpo(['export', 'dev', '--platform', 'web']);
