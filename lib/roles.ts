export const ROLES = ['client', 'agent', 'admin'] as const;
export type Role = (typeof ROLES)[number];
