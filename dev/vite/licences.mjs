import {createRequire} from 'node:module';

const {buildLicences} = createRequire(import.meta.url)(
  '../../scripts/build_licences',
);

export const licences = () => ({
  name: 'licences',
  configResolved: buildLicences,
});
