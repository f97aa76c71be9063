/** Plus Jakarta Sans. Android needs one family name for each weight. */
export const FONTS = { body: 'JakartaMedium', strong: 'JakartaBold', heavy: 'JakartaExtraBold' };
