import { STORED_FORMAT_PATH, storedFormatSchema, type StoredFormat } from '@/lib/format';

import { db } from './firestore';

const formatRef = db.doc(STORED_FORMAT_PATH);

export const readStoredFormat = async () =>
  storedFormatSchema.parse((await formatRef.get()).data());

export const writeStoredFormat = (format: number, migratingTo: number | null = null) =>
  formatRef.set({ format, migratingTo } satisfies StoredFormat);
