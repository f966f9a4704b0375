import {docx, p} from '../support/docx';
import {startStore} from '../support/store';

test('a picked file opens in the Editor', async () => {
  const {root, device, navigator} = await startStore();
  device.user.picks.push(device.user.has('A.docx', await docx(p('Hello'))));
  expect(await root.opening.pickFile()).toBe(true);
  expect(navigator.screens).toEqual(['Home', 'Editor']);
});
