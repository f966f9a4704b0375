import {bodyOf, docx, p, partsOf} from '../support/docx';
import {drawSignature} from './support/signing';
import {startApp} from './support/start_app';

const SLASH = [0, 1, 2, 3, 4].map(step => [60 + 30 * step, 140 - 20 * step]);
const DOT = [[180, 140]];

async function measureInPage(base64) {
  const image = new Image();
  image.src = `data:image/png;base64,${base64}`;
  await image.decode();
  const {width, height} = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const opacity = (x, y) => context.getImageData(x, y, 1, 1).data[3];
  return {
    size: [width, height],
    paper: opacity(0, 0),
    slash: opacity(width / 2, height / 2),
    dot: opacity(width - 9, height - 9),
  };
}

const LETTER = p('Yours,') + p('Asha');

async function startSigning(phone) {
  await phone.open(await docx(LETTER));
  await phone.select('Yours,', 'end');
  await phone.choose('Sign');
}

test('a signature goes in at the caret as a trimmed, transparent picture', async () => {
  const phone = await startApp();
  await startSigning(phone);
  await drawSignature(phone, [SLASH, DOT, [[300, 20]]]);
  await phone.tap('Undo stroke');
  await phone.tap('Insert signature');
  const saved = await phone.save();

  expect(await bodyOf(saved)).toMatch(
    /Yours,.*descr="Signature".*<\/w:p><w:p>.*Asha/,
  );
  const [, png] = Object.entries(await partsOf(saved)).find(([name]) =>
    name.endsWith('.png'),
  );
  expect(await phone.page.evaluate(measureInPage, png)).toEqual({
    size: [378, 258],
    paper: 0,
    slash: 255,
    dot: 255,
  });

  await phone.tap('Undo');
  expect(await bodyOf(await phone.save())).toBe(LETTER);
});

test('a signature is kept for next time, until it is deleted', async () => {
  const phone = await startApp();
  await startSigning(phone);
  await drawSignature(phone, [SLASH]);
  await phone.tap('Insert signature');
  await phone.save();

  await phone.page.reload();
  await startSigning(phone);
  await phone.control('Your signature', 'img').waitFor();
  await phone.tap('Delete signature');
  await phone.tap('Delete');
  await phone.control('Signature pad', 'img').waitFor();

  await phone.page.reload();
  await startSigning(phone);
  expect(await phone.control('Insert signature').isEnabled()).toBe(false);
});
