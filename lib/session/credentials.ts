import { z } from 'zod';

import { email } from '@/lib/fields';

export const credentialsSchema = z.object({
  email,
  password: z.string().min(1, 'Enter your password.'),
});

export type Credentials = z.infer<typeof credentialsSchema>;

/** How long Firebase honours a password link. */
export const LINK_LIFE = 'about an hour';
