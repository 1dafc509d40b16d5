import { version } from '../../../package.json';
import type { Endpoints } from '../index';

export const supabaseEndpoints: Endpoints = {
  managementApiUrl: 'https://api.supabase.com',
  getProjectApiUrl: projectRef => `https://${projectRef}.supabase.co`,
  defaultHeaders: { 'User-Agent': `Rowlight/${version}` },
};
