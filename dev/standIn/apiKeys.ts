import type { Project } from './projects';

const SECRET_KEY_PREFIX = 'sb_secret_dev';

function encodeJwtPart(part: object): string {
  return Buffer.from(JSON.stringify(part)).toString('base64url');
}

export function getLegacyKey({ ref, keyVersion }: Project, role: 'anon' | 'service_role'): string {
  return `${encodeJwtPart({ alg: 'HS256', typ: 'JWT' })}.${encodeJwtPart({ ref, role })}.dev${keyVersion}`;
}

export function getSecretKey({ ref, keyVersion }: Project): string {
  return `${SECRET_KEY_PREFIX}_${ref}_${keyVersion}`;
}

export function listApiKeys(project: Project, shouldReveal: boolean): object[] {
  const anonKey = { id: 'anon', name: 'anon', type: 'legacy', api_key: getLegacyKey(project, 'anon') };
  const serviceRoleKey = {
    id: 'service_role',
    name: 'service_role',
    type: 'legacy',
    api_key: getLegacyKey(project, 'service_role'),
  };
  const publishableKey = {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'default',
    type: 'publishable',
    api_key: `sb_publishable_dev_${project.ref}`,
    secret_jwt_template: null,
  };
  const maskedSecretKey = {
    id: '00000000-0000-4000-8000-000000000002',
    name: 'default',
    type: 'secret',
    api_key: SECRET_KEY_PREFIX + '·'.repeat(26),
    secret_jwt_template: { role: 'service_role' },
  };
  const secretKey = shouldReveal ? { ...maskedSecretKey, api_key: getSecretKey(project) } : maskedSecretKey;
  return {
    secret: [anonKey, serviceRoleKey, publishableKey, secretKey],
    legacy: [anonKey, serviceRoleKey],
    masked: [publishableKey, maskedSecretKey],
    none: [],
  }[project.keyMode];
}
