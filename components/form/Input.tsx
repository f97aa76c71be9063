import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';

export interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  end?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export const INPUT_BOX =
  'min-h-12 flex-row items-center gap-2 rounded-2xl border bg-surface pl-3.5';

export function Input({
  label,
  icon,
  end,
  invalid,
  onFocus,
  onBlur,
  className = '',
  ...props
}: InputProps) {
  const [focused, setFocused] = useState(false);
  const colors = useColors();
  const edge = colors[invalid ? 'bad' : focused ? 'action' : 'field'];
  return (
    <View
      className={`${INPUT_BOX} ${end ? 'pr-0.5' : 'pr-3.5'}`}
      style={{ borderColor: edge, boxShadow: focused ? `0 0 0 1px ${edge}` : undefined }}
    >
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`min-h-11 min-w-0 flex-1 py-3 font-body text-[14px] text-ink web:outline-none web:placeholder:text-muted web:placeholder-shown:text-muted ${className}`}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {end ? (
        <View className={`-ml-2 flex-row ${props.multiline ? 'self-end pb-px' : ''}`}>{end}</View>
      ) : null}
    </View>
  );
}
