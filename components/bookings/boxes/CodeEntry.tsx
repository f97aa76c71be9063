import { useRef, useState } from 'react';

import { Input } from '@/components/form/Input';
import { IconButton } from '@/components/ui/IconButton';
import { stopwatch } from '@/lib/clock';

const SCANNER_PAUSE = 150;

/** Takes typed codes, a pasted list, or a keyboard-type scanner, and keeps its focus for the next. */
export function CodeEntry({ onCodes }: { onCodes(text: string): void }) {
  const [typed, setTyped] = useState('');
  // Android does not empty a field in which a scanner has already begun the next code.
  const leftOver = useRef({ text: '', at: 0 });
  const change = (text: string) => {
    const last = leftOver.current;
    const runsOn = text.startsWith(last.text) && stopwatch() - last.at < SCANNER_PAUSE;
    leftOver.current = { text: runsOn ? last.text : '', at: stopwatch() };
    setTyped(text);
  };
  const submit = (text: string) => {
    onCodes(text.slice(leftOver.current.text.length));
    leftOver.current = { text, at: stopwatch() };
    setTyped('');
  };
  return (
    <Input
      label="Sample codes"
      placeholder="Enter codes"
      icon="barcode-outline"
      value={typed}
      onChangeText={change}
      // A scanner types faster than React renders, so the text is taken from the event.
      onSubmitEditing={event => submit(event.nativeEvent.text)}
      submitBehavior="submit"
      blurOnSubmit={false}
      returnKeyType="send"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      end={
        <IconButton
          icon="arrow-forward"
          label="Receive these"
          variant="bare"
          disabled={!typed.trim()}
          onPress={() => submit(typed)}
        />
      }
    />
  );
}
