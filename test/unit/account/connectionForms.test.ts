import {
  labelFormSchema,
  projectRefFormSchema,
  tokenFormSchema,
} from '../../../src/domain/connections/connectionForms';

const REF = 'abcdefghijklmnopqrst';

function getTokenError(token: string) {
  return tokenFormSchema.safeParse({ token }).error?.issues[0]?.message;
}

test.each(['sbp_abc\n', 'sbp_abc\r\n', '  sbp_abc\t', '\u00a0sbp_abc', '\ufeffsbp_abc'])(
  'the token %j is trimmed',
  token => {
    expect(tokenFormSchema.parse({ token })).toEqual({ token: 'sbp_abc' });
  },
);

test.each(['sb_secret_abc', 'sb_publishable_abc', 'eyJhbGciOi.abc.def\n'])(
  '%j is named as a project key',
  token => {
    expect(getTokenError(token)).toMatch(/^This is a project API key/);
  },
);

test.each([
  [' \n', 'Paste your access token.'],
  ['sbp_a\nbc', 'A token has no spaces or line breaks. Copy it again.'],
  ['sbp_12••••ab', 'This token has hidden or unusual characters. Copy the whole token again.'],
  [
    'postgres://user:password@host/db',
    'This is an address. Rowlight needs a personal access token, which starts with sbp_.',
  ],
])('the token %j is refused', (token, expectedMessage) => {
  expect(getTokenError(token)).toBe(expectedMessage);
});

test.each([
  ['a', true],
  ['a'.repeat(40), true],
  ['🚀'.repeat(40), true],
  ['a'.repeat(41), false],
  ['   ', false],
])('the validity of the label %j is %s', (label, expected) => {
  expect(labelFormSchema.safeParse({ label }).success).toBe(expected);
});

test.each([
  ` ${REF}\n`,
  REF.toUpperCase(),
  `${REF}.supabase.co`,
  `https://${REF}.supabase.co/rest/v1/`,
  `https://supabase.com/dashboard/project/${REF}/editor?schema=public`,
  `postgresql://postgres:password@db.${REF}.supabase.co:5432/postgres`,
  `postgresql://postgres.${REF}:password@aws-0-eu-west-1.pooler.supabase.com:6543/postgres`,
])('the project ref is read from %j', projectRef => {
  expect(projectRefFormSchema.parse({ projectRef })).toEqual({ projectRef: REF });
});

test.each(['', 'shop', `${REF}x`, '../../organizations', `https://${REF}.example.com`])(
  '%j holds no project ref',
  projectRef => {
    expect(projectRefFormSchema.safeParse({ projectRef }).success).toBe(false);
  },
);
