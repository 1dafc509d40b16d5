import { z } from 'zod';

const MAX_LABEL_LENGTH = 40;
const PROJECT_KEY_PATTERN = /^(sb_secret_|sb_publishable_|eyJ)/;
const PRINTABLE_ASCII_PATTERN = /^[!-~]*$/;
/** A ref on its own, or inside an API URL, a dashboard URL or a connection string. */
const PROJECT_REF_PATTERN = /(?:^|\/\/|\bdb\.|\bpostgres\.|\/project\/)([a-z]{20})(?:$|\.supabase\.|[/?#:])/;

const labelSchema = z
  .string()
  .trim()
  .min(1, 'Enter a label.')
  .refine(label => [...label].length <= MAX_LABEL_LENGTH, `Use ${MAX_LABEL_LENGTH} characters or fewer.`);

const tokenSchema = z
  .string()
  .trim()
  .min(1, 'Paste your access token.')
  .refine(token => !/\s/.test(token), 'A token has no spaces or line breaks. Copy it again.')
  .refine(
    token => !PROJECT_KEY_PATTERN.test(token),
    'This is a project API key. Rowlight needs a personal access token, which starts with sbp_.',
  )
  .refine(
    token => !token.includes('://'),
    'This is an address. Rowlight needs a personal access token, which starts with sbp_.',
  )
  // Such a value cannot be sent in a header. It is usually the masked copy that the dashboard lists.
  .refine(
    token => PRINTABLE_ASCII_PATTERN.test(token),
    'This token has hidden or unusual characters. Copy the whole token again.',
  );

const projectRefSchema = z
  .string()
  .transform(text => PROJECT_REF_PATTERN.exec(text.trim().toLowerCase())?.[1] ?? '')
  .refine(projectRef => projectRef !== '', 'Enter the project’s URL or its 20-letter ref.');

export const credentialsFormSchema = z.object({ label: labelSchema, token: tokenSchema });
export const labelFormSchema = z.object({ label: labelSchema });
export const tokenFormSchema = z.object({ token: tokenSchema });
export const projectRefFormSchema = z.object({ projectRef: projectRefSchema });

export type Credentials = z.infer<typeof credentialsFormSchema>;
