import fc from 'fast-check';
import { scrubError } from '../../../src/services/crashReporting/scrubError';

const IOS_BUNDLE_PATH = '/private/var/containers/Bundle/Application/5C1F-77AB/Toothline.app';

function buildHermesError(message: string, name = 'TypeError') {
  const stack = [
    `${name}: ${message}`,
    `    at saveFind (address at ${IOS_BUNDLE_PATH}/main.jsbundle:1:4521)`,
    '    at map (native)',
    '    at anonymous (address at index.android.bundle:1:77)',
  ];
  return Object.assign(new Error(message), { name, stack: stack.join('\n') });
}

const describeError = ({ name, message, stack }: Error) => ({ name, message, stack });

test('keeps the type and the bundle positions, without paths', () => {
  expect(describeError(scrubError(buildHermesError('failed')))).toEqual({
    name: 'TypeError',
    message: 'TypeError',
    stack:
      'TypeError\n    at saveFind (main.jsbundle:1:4521)\n    at anonymous (index.android.bundle:1:77)',
  });
});

test('gives the same result for every message, even one that looks like a stack', () => {
  const expected = describeError(scrubError(buildHermesError('failed')));
  const anyLine = fc.oneof(fc.string(), fc.constant('    at FollyBeach (main.jsbundle:32:79)'));

  fc.assert(
    fc.property(fc.array(anyLine), lines => {
      expect(describeError(scrubError(buildHermesError(lines.join('\n'))))).toEqual(expected);
    }),
  );
});

test('drops the cause and other properties', () => {
  const error = Object.assign(new Error('failed', { cause: 'note' }), { lat: 32.6542 });

  expect(Object.getOwnPropertyNames(scrubError(error)).sort()).toEqual([
    'message',
    'name',
    'stack',
  ]);
});

test('replaces a name that is free text', () => {
  expect(scrubError(buildHermesError('failed', '101 E Arctic Ave')).name).toBe('Error');
});

test('keeps nothing of a value that is not an Error', () => {
  fc.assert(
    fc.property(fc.anything(), value => {
      expect(scrubError(value).stack).toBe('Error');
    }),
  );
});
