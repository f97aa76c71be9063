/**
 * How many entries of a list firestore.rules can look at, since rules have no loops and little room.
 * A longer list goes to a function first, and the rules let its owner write just what that passed.
 */
export const CHECKED_BY_RULES = 5;
