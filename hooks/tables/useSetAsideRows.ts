import { useCallback } from 'react';

import { type Layout, setAsideRows, type Table } from '@/lib/tables';

import { useWork } from './useWork';

export const useSetAsideRows = <Field extends string>(table: Table<Field>, layout: Layout<Field>) =>
  useWork(useCallback(() => setAsideRows(table, layout), [table, layout]));
