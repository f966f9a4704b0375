import {memoryDevice} from '../support/memory_device';
import {startStore} from '../support/store';

const STEPS = [
  'scanner.photograph',
  'scanner.cropPhoto',
  'scanner.recognizeLines',
];

let root, device;

const scanPage = (text = 'Rent is due.') =>
  root.scan.capture(() => device.photograph(text));
const images = () =>
  [...device.disk.files.keys()].filter(path => path.endsWith('.jpg'));
const texts = () => root.scan.pages.map(page => page.text);

beforeEach(async () => {
  ({root, device} = await startStore());
});

test('it is the cropped picture that is read, in the chosen script', async () => {
  device.faults.replace('scanner.cropPhoto', () => device.photograph('Rent'));
  const recognize = jest.fn((real, path) => real(path));
  device.faults.replace('scanner.recognizeLines', recognize);
  root.recognition.setScript('Devanagari');
  await scanPage();
  expect(texts()).toEqual(['Rent']);
  expect(recognize.mock.lastCall.at(-1)).toBe('Devanagari');
});

test('a second tap on the shutter takes no second photo', async () => {
  await Promise.all([scanPage('One.'), scanPage('Two.')]);
  expect(texts()).toEqual(['One.']);
});

describe('no image is left', () => {
  afterEach(() => expect(images()).toEqual([]));

  test('once a page is read', async () => {
    await scanPage();
    expect(texts()).toEqual(['Rent is due.']);
  });

  test('of a photo from the library', async () => {
    device.user.photos.push(`data:image/jpeg;base64,${btoa('Hello.')}`);
    await root.scan.capture(root.recognition.copyFromLibrary);
    expect(texts()).toEqual(['Hello.']);
  });

  test('when there is no text', async () => {
    await scanPage(' ');
    expect(root.banner.current.message).toBe(
      'No text found; try better light.',
    );
  });

  test('when the crop is cancelled', async () => {
    device.faults.replace('scanner.cropPhoto', () => null);
    await scanPage();
    expect([texts(), root.banner.current]).toEqual([[], null]);
  });

  test.each(STEPS)('when %s fails after it has written', async step => {
    device.faults.replace(step, (real, input) => {
      real(input);
      throw new Error('Out of memory');
    });
    await scanPage();
    expect(root.banner.current.title).toBe('Couldn’t scan the page');
    expect(root.recognition.is_busy).toBe(false);
  });

  test.each(STEPS)('when the user goes back during %s', async step => {
    device.faults.replace(step, async (real, input) => {
      await root.scan.confirmLeave();
      return real(input);
    });
    await scanPage();
    expect(texts()).toEqual([]);
    expect(device.faults.calls.findLast(call => STEPS.includes(call))).toBe(
      step,
    );
  });

  test.each(STEPS.slice(1))('at the launch after a kill in %s', async step => {
    scanPage();
    await device.faults.kill(step);
    expect(images()).not.toEqual([]);
    await startStore({device: memoryDevice({disk: device.disk})});
  });
});
