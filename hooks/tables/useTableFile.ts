import { useEffect, useRef, useState } from 'react';

import { usePorts } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import { useJob } from '@/hooks/useJob';
import type { AppError } from '@/lib/errors';
import { createSignal, type Signal } from '@/lib/signal';
import {
  checkTableSize,
  openTable,
  type Layout,
  type Table,
  type TableOptions,
} from '@/lib/tables';
import { countOf, dotted } from '@/lib/text';
import type { LocalFile } from '@/ports/device';

export interface OpenedTable<Field extends string> {
  file: LocalFile;
  options: TableOptions;
  table: Table<Field>;
}

/** A file that is taking a while to read. */
interface Reading {
  name: string;
  progress: Signal<number>;
  cancel(): void;
}

/** A spreadsheet that the user picks or has `brought` along, and their corrections to how it is read. */
export function useTableFile<Field extends string>(
  layout: Layout<Field>,
  brought?: () => Promise<LocalFile>
) {
  const { files, pick } = usePorts().device;
  const [opened, setOpened] = useState<OpenedTable<Field> | null>(null);
  const [refusal, setRefusal] = useState<AppError | null>(null);
  const { run, cancel, progress: reading } = useJob<Reading>();

  const open = (file: LocalFile, options: TableOptions) =>
    run(async (signal, show) => {
      checkTableSize(file.size);
      const progress = createSignal(0);
      const shown = { name: file.name, progress, cancel };
      // A small file is read in one slice, and never shows a bar.
      function onProgress(fraction: number) {
        progress.set(fraction);
        show(shown);
      }
      const bytes = await files.read(file.uri);
      const table = await openTable(bytes, file.name, layout, { ...options, signal, onProgress });
      setOpened({ file, options, table });
      setRefusal(null);
    });

  // Phones disagree on a CSV file's type, so its content decides.
  const pickFile = async () => (await pick.documents({ mimes: ['*/*'], multiple: false }))[0];

  const choose = useAction(async (fetchFile: typeof brought | void) => {
    const file = await (fetchFile || pickFile)();
    if (!file) return;
    setOpened(null);
    setRefusal(null);
    await open(file, {});
  }, setRefusal);

  const openBrought = useRef(() => brought && choose.run(brought));
  useEffect(() => void openBrought.current(), []);

  const reopen = useAction(async (options: TableOptions) => {
    if (opened) await open(opened.file, options);
  }, setRefusal);

  const amend = (change: Partial<Table<Field>>) =>
    setOpened(opened && { ...opened, table: { ...opened.table, ...change } });
  const setColumn = (field: Field, index: number | undefined) =>
    amend({ columns: { ...opened?.table.columns, [field]: index } as Table<Field>['columns'] });
  const setPutBack = (rows: number[]) => amend({ putBack: new Set(rows) });

  const summary = opened && dotted(opened.file.name, countOf(opened.table.rows.length, 'row'));
  return { layout, opened, reading, summary, refusal, choose, reopen, setColumn, setPutBack };
}

export type TableFile<Field extends string> = ReturnType<typeof useTableFile<Field>>;
