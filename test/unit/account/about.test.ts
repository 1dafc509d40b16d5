import { readFileSync } from 'node:fs';
import { collectLicences } from '../../../dev/licences/collectLicences';
import licences from '../../../src/assets/licences.json';
import { APP_VERSION } from '../../../src/domain/settings/appVersion';

test('the Licences screen lists the installed dependencies and fonts (npm run licences updates it)', () => {
  expect(licences).toEqual(collectLicences());
});

test.each([
  ['package.json', /"version": "(.+)"/g],
  ['android/app/build.gradle', /versionName "(.+)"/g],
  ['ios/Rowlight.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('Settings shows the version that %s declares', (path, pattern) => {
  const versions = [...readFileSync(path, 'utf8').matchAll(pattern)].map(match => match[1]);

  expect(new Set(versions)).toEqual(new Set([APP_VERSION]));
});
