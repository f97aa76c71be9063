import { useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { PALETTES } from '@/constants/colors';
import type { ScannerProps } from '@/ports/device';

const colors = PALETTES.dark;

/** Stands in for the camera: what is typed here is what the lens would see. */
export function Scanner({ margin, onCode }: ScannerProps) {
  const [code, setCode] = useState('');

  function scan() {
    if (code) onCode(code);
    setCode('');
  }

  return (
    <View style={[styles.viewfinder, { paddingHorizontal: margin + 16 }]}>
      <TextInput
        aria-label="Code in view"
        placeholder="Code in view"
        placeholderTextColor={colors.muted}
        autoFocus
        blurOnSubmit={false}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={scan}
        style={styles.field}
      />
      <Text style={styles.hint}>Type a code and press Enter to scan it.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: colors.well,
  },
  field: {
    width: 220,
    maxWidth: '100%',
    height: 48,
    borderWidth: 1,
    borderRadius: 16,
    borderColor: colors.field,
    backgroundColor: colors.surface,
    color: colors.ink,
    fontSize: 16,
    textAlign: 'center',
  },
  hint: { color: colors.muted, fontSize: 12, textAlign: 'center' },
});
