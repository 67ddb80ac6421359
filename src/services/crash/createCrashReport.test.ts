import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { createCrashReport } from './createCrashReport';

const FRAME_LINE = 'at convert (address at index.android.bundle:1:42)';
const EXPECTED_FRAMES = ['convert@index.android.bundle:1:42'];

/** Returns an error whose stack has the format of Hermes. */
function createError(message: string, frameLine = FRAME_LINE) {
  const error = new RangeError(message);
  error.stack = `${error.toString()}\n    ${frameLine}`;
  return error;
}

afterEach(() => jest.restoreAllMocks());

it('reports the error type, the frames and the versions, and nothing else', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.2');

  expect(createCrashReport(createError('monthlySalary is 3456'))).toEqual({
    errorType: 'RangeError',
    stackFrames: ['convert@index.android.bundle:1:42'],
    appVersion: version,
    osName: 'ios',
    osVersion: '18.2',
  });
});

it('reads the stack that the engine records', () => {
  const [topFrame] = createCrashReport(new Error('failed')).stackFrames;

  expect(topFrame).toMatch(/@createCrashReport\.test\.ts:\d+:\d+$/);
});

it.each([
  ['is empty', ''],
  ['has several lines', 'Invalid entry:\nlabel: Ring\nprice: 3456\n'],
  ['looks like a frame', '    at Ring (main.jsbundle:3456:78)'],
  [
    'has a line that looks like a frame',
    'Failed\n    at Ring (main.jsbundle:3456:78)',
  ],
  [
    'contains another stack',
    'Error: 3456\n    at Ring (main.jsbundle:1:2)\nError: 3456',
  ],
])('omits a message that %s', (_description, message) => {
  expect(createCrashReport(createError(message)).stackFrames).toEqual(
    EXPECTED_FRAMES,
  );
});

it.each(['Replaced', ''])(
  'reports no frames after the message is changed to %p',
  message => {
    const error = createError('Failed\n    at Ring (main.jsbundle:3456:78)');
    error.message = message;

    expect(createCrashReport(error).stackFrames).toEqual([]);
  },
);

it('reports the class of an error whose name was overwritten', () => {
  const error = createError('failed');
  error.name = 'Salary3456';

  expect(createCrashReport(error)).toMatchObject({
    errorType: 'RangeError',
    stackFrames: EXPECTED_FRAMES,
  });
});

it('omits an overwritten name that looks like a frame', () => {
  const error = new Error();
  error.name = 'Failed\n    at Ring (main.jsbundle:3456:78)';
  error.stack = `${error.name}\n    ${FRAME_LINE}`;

  expect(createCrashReport(error).stackFrames).toEqual(EXPECTED_FRAMES);
});

it('reports no frames for an error without a stack', () => {
  const error = new Error('failed');
  error.stack = undefined;

  expect(createCrashReport(error).stackFrames).toEqual([]);
});

it.each([
  ['salary 3456', 'NonError(string)'],
  [3456, 'NonError(number)'],
  [undefined, 'NonError(undefined)'],
  [null, 'NonError(object)'],
  [
    { name: 'Ring', message: '', stack: 'Ring\n    at Ring (a:3456:1)' },
    'NonError(object)',
  ],
])('reports only the type of the thrown value %p', (thrownValue, errorType) => {
  expect(createCrashReport(thrownValue)).toMatchObject({
    errorType,
    stackFrames: [],
  });
});

it.each([
  [
    'at save (address at /private/var/containers/Bundle/Application/6F1D0C52-7A41-4B0E-9C35-2D8E5B7A9F10/Hourtag.app/main.jsbundle:1:99)',
    'save@main.jsbundle:1:99',
  ],
  [
    'at save (/Users/Ada (work)/Hourtag.app/main.jsbundle:7:8)',
    'save@main.jsbundle:7:8',
  ],
  [
    'at save (http://localhost:8081/index.bundle//&platform=ios&dev=true:7:8)',
    'save@index.bundle:7:8',
  ],
  [
    'at save (http://localhost:8081/index.bundle?root=/home/ada:7:8)',
    'save@index.bundle:7:8',
  ],
  [
    'at /data/user/10/app.hourtag/index.android.bundle:1:99',
    'anonymous@index.android.bundle:1:99',
  ],
])(
  'reduces the location in "%s" to its file name',
  (frameLine, expectedFrame) => {
    expect(
      createCrashReport(createError('failed', frameLine)).stackFrames,
    ).toEqual([expectedFrame]);
  },
);
