/** The access tokens that the stand-in recognises. Any other token is rejected with 401. */
export const TEST_TOKENS = {
  valid: 'sbp_dev_valid',
  revoked: 'sbp_dev_revoked',
  noProjectList: 'sbp_dev_no_project_list',
  noKeySecrets: 'sbp_dev_no_key_secrets',
  readOnlyDatabase: 'sbp_dev_read_only_database',
  noUsageAnalytics: 'sbp_dev_no_usage_analytics',
} as const;
