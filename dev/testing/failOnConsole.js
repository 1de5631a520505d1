import { format } from 'node:util';

// @react-navigation/stack reads this deprecated export when it is imported.
const LIBRARY_WARNING = 'InteractionManager has been deprecated';

const messages = [];

// Throwing here would be swallowed by React or by a promise, so the messages are collected.
for (const level of ['warn', 'error']) {
  console[level] = (...values) => messages.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => {
  const output = messages
    .splice(0)
    .filter((message) => !message.includes(LIBRARY_WARNING))
    .join('\n\n');
  if (output) {
    throw new Error(`The test wrote to the console:\n\n${output}`);
  }
});
