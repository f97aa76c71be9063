import type { Pass } from '@/functions/migration/pass';

import { monthFigures } from './month-figures';
import { notificationExpiry } from './notification-expiry';

/** A collection's passes run in this order, and collections in the order of their first pass. */
export const TO_FORMAT_3: Pass[] = [monthFigures, notificationExpiry];
