/** @jsxImportSource react */
import { Fragment } from 'react';
import { Text } from 'react-native';

import { themedStyles } from '@/components/ui/plain-styles';
import type { TextRange } from '@/lib/menu/search';

const useStyles = themedStyles(({ tint, action }) => ({
  match: { backgroundColor: tint, color: action },
}));

/** Text with its matched words tinted. It takes its size and weight from the text around it. */
export function Highlighted({ text, ranges = [] }: { text: string; ranges?: TextRange[] }) {
  const { match } = useStyles();
  const endBefore = (index: number) => ranges[index - 1]?.[1] ?? 0;
  return (
    <>
      {ranges.map(([start, end], index) => (
        <Fragment key={index}>
          {text.slice(endBefore(index), start)}
          <Text style={match}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(endBefore(ranges.length))}
    </>
  );
}
