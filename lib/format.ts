/** The shape of all that this release stores, on the server and on a phone. */
export const FORMAT = 2;
