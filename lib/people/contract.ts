import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { email, id } from '@/lib/fields';
import { phoneOrNone } from '@/lib/phone';
import { ROLES } from '@/lib/roles';

import { ACCOUNT_TYPES } from './account';
import { typedName } from './profile';

export const HIGHEST_DISCOUNT_CAP = 30;
const OUT_OF_RANGE = `Enter a number from 0 to ${HIGHEST_DISCOUNT_CAP}.`;

export const discountCap = z
  .number(OUT_OF_RANGE)
  .min(0, OUT_OF_RANGE)
  .max(HIGHEST_DISCOUNT_CAP, OUT_OF_RANGE)
  .multipleOf(0.01, 'Use at most two decimals.');

export const accountFields = z.object({
  name: typedName(120, 'Enter the account’s name.'),
  type: z.enum(ACCOUNT_TYPES, 'Choose a type.'),
  /** Null removes it, and without it the number stays as it is. */
  phone: phoneOrNone.optional(),
  /** Only an admin may give it. Without it the cap stays as it is, which at first is 0. */
  maxDiscountPct: discountCap.nullish(),
});

export const userFields = z.object({
  displayName: typedName(80, 'Enter a name.'),
  email,
  role: z.enum(ROLES, 'Choose a role.'),
});

/** Agents manage client users, and admins alone staff. An edit sends only what it changes. */
export const peopleCalls = defineCalls('people', {
  issueAccount: action('manageClients', accountFields.extend({ accountId: z.uuid() })).returns(),
  editAccount: action('manageClients', accountFields.partial().extend({ accountId: id })).returns(),
  setAccountActive: action(
    'manageClients',
    z.object({ accountId: id, active: z.boolean() })
  ).returns(),

  issueUser: action(
    'manageClients',
    userFields
      .extend({ requestId: id, clientAccountId: id.nullable() })
      .refine(
        user => (user.role === 'client') === (user.clientAccountId !== null),
        'A client user belongs to an account, and staff to none.'
      )
  ).returns<{ userId: string }>(),
  editUser: action('manageClients', userFields.partial().extend({ userId: id })).returns(),
  setUserDisabled: action(
    'manageClients',
    z.object({ userId: id, disabled: z.boolean() })
  ).returns(),
  signOutUser: action('manageClients', z.object({ userId: id })).returns(),

  /** Readies the sign-in and logs the act. Only Firebase's app SDK can send the email itself. */
  preparePasswordEmail: action('manageClients', z.object({ userId: id })).returns<{
    email: string;
  }>(),
  notePasswordEmail: action('manageClients', z.object({ userId: id, email })).returns(),

  renameSelf: action('manageOwnData', userFields.pick({ displayName: true })).returns(),
  /** Ends the sign-ins that were made with an earlier password. */
  reportSignIn: action('manageOwnData', z.object({})).returns(),
  /** Ends every sign-in before the caller's, which must have been made just now. */
  signOutOtherPhones: action('manageOwnData', z.object({})).returns(),
});
