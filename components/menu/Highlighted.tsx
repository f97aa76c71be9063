import { Fragment } from 'react';
import { Text } from 'react-native';

import type { TextRange } from '@/lib/menu/search';

/** Text with its matched words tinted. It takes its size and weight from the text around it. */
export function Highlighted({ text, ranges = [] }: { text: string; ranges?: TextRange[] }) {
  const endBefore = (index: number) => ranges[index - 1]?.[1] ?? 0;
  return (
    <>
      {ranges.map(([start, end], index) => (
        <Fragment key={start}>
          {text.slice(endBefore(index), start)}
          <Text className="bg-tint text-action">{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(endBefore(ranges.length))}
    </>
  );
}
