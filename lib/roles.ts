export const ROLES = ['client', 'agent', 'admin'] as const;
export type Role = (typeof ROLES)[number];

const EVERYONE = [
  'chat',
  'call',
  'useFiles',
  'manageOwnData',
  'resolveRejections',
  'readFigures',
] as const;
const CLIENT = [
  ...EVERYONE,
  'readNotifications',
  'listTests',
  'withdrawBookings',
  'acknowledgeCriticals',
  'handOverReports',
  'handOverBoxes',
  'askForChanges',
] as const;
const AGENT = [
  ...EVERYONE,
  'registerSamples',
  'moveSamples',
  'receiveBoxes',
  'correctSamples',
  'changeOrders',
  'transferSamples',
  'remindClients',
  'publishReports',
  'withdrawReports',
  'raiseCriticals',
  'answerFeed',
  'manageClients',
  'workInbox',
] as const;
const ADMIN = [
  ...AGENT,
  'manageStaff',
  'setDiscountCaps',
  'editMenu',
  'postNotices',
  'changeLabSettings',
  'changeLetterhead',
  'connectSystems',
  'processDeletions',
] as const;

export type Right = (typeof CLIENT | typeof ADMIN)[number];

interface Access {
  reach: 'ownAccount' | 'allAccounts';
  rights: readonly Right[];
}

/** What each role may do, and to whose records. */
const ACCESS: Record<Role, Access> = {
  client: { reach: 'ownAccount', rights: CLIENT },
  agent: { reach: 'allAccounts', rights: AGENT },
  admin: { reach: 'allAccounts', rights: ADMIN },
};

interface HasRole {
  role: Role;
}

/** A token or a stored record can hold a role that is not in the table. It gets nothing. */
const accessOf = ({ role }: HasRole) => (ROLES.includes(role) ? ACCESS[role] : null);

export const rightsOf = (user: HasRole) => accessOf(user)?.rights ?? [];
export const can = (user: HasRole, right: Right) => rightsOf(user).includes(right);
export const isStaff = (user: HasRole) => accessOf(user)?.reach === 'allAccounts';
export const isClient = (user: HasRole) => accessOf(user)?.reach === 'ownAccount';

export const canManage = (user: HasRole, other: HasRole) =>
  can(user, isClient(other) ? 'manageClients' : 'manageStaff');
