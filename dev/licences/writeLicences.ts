import { writeFileSync } from 'node:fs';
import { collectLicences } from './collectLicences';

writeFileSync('src/assets/licences.json', `${JSON.stringify(collectLicences(), null, 2)}\n`);
