import { useState } from 'react';

import { Input } from '@/components/form/Input';
import { IconButton } from '@/components/ui/IconButton';

/** Takes typed codes, a pasted list, or a keyboard-type scanner, and keeps its focus for the next. */
export function CodeEntry({ onCodes }: { onCodes(text: string): void }) {
  const [typed, setTyped] = useState('');
  const submit = (text: string) => {
    setTyped('');
    onCodes(text);
  };
  return (
    <Input
      label="Sample codes"
      placeholder="Type, paste or use a scanner"
      icon="barcode-outline"
      value={typed}
      onChangeText={setTyped}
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
