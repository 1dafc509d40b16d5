import { collectLicences } from '../../../dev/licences/collectLicences';
import licences from '../../../src/assets/licences.json';

test('the Licences screen lists the installed dependencies and fonts (npm run licences updates it)', () => {
  expect(licences).toEqual(collectLicences());
});
