const ERROR_NAME_PATTERN = /^[A-Za-z]*Error$/;
/** A Hermes stack frame in a release bundle. It captures the function and the bundle position. */
const BUNDLE_FRAME_PATTERN =
  /^ {4}at ([\w$?]+) \(.*\b((?:index\.android\.bundle|main\.jsbundle):\d+:\d+)\)$/;

/**
 * Returns an error that holds only the type and the code positions of `value`. The message is
 * dropped whole, because no pattern can tell a user's note or address from other text.
 */
export function scrubError(value: unknown): Error {
  const error = value instanceof Error ? value : new Error();
  const name = ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error';
  const messageLineCount = String(error.message).split('\n').length;
  const frames = String(error.stack)
    .split('\n')
    .slice(messageLineCount)
    .map(line => BUNDLE_FRAME_PATTERN.exec(line))
    .filter(match => match !== null)
    .map(([, functionName, position]) => `    at ${functionName} (${position})`);

  // Crashlytics shows the message and ignores the name, so the name is the message too.
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
