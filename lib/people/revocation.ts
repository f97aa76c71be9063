import type { Profile } from './profile';

/** Firebase dates a sign-in, and its own revocations, in whole seconds. */
export const toAuthTime = (time: number) => Math.floor(time / 1000);

/** Whether the sign-in that a token dates at `authTime` has been ended. */
export const isRevoked = ({ minAuthTime }: Pick<Profile, 'minAuthTime'>, authTime = 0) =>
  authTime < minAuthTime;

/** Ends every sign-in so far. Those of this very second end too, since they may have come first. */
export const withSignInsEnded = (profile: Profile, now: number): Profile => ({
  ...profile,
  minAuthTime: Math.max(profile.minAuthTime, toAuthTime(now) + 1),
});
