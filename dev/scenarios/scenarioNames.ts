export const SCENARIOS = ['fresh', 'free', 'subscribed'] as const;

export type Scenario = (typeof SCENARIOS)[number];
