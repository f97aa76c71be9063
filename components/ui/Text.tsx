import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: 'font-heavy text-[28px] leading-[36px]',
  title: 'font-heavy text-[18px] leading-[24px]',
  heading: 'font-heavy text-[15px] leading-[21px]',
  strong: 'font-strong text-[14px] leading-[20px]',
  body: 'font-body text-[14px] leading-[20px]',
  label: 'font-strong text-[12px] leading-[17px]',
  caption: 'font-body text-[12px] leading-[17px]',
};

const COLORS = {
  ink: 'text-ink',
  muted: 'text-muted',
  action: 'text-action',
  'on-action': 'text-on-action',
  'on-deep': 'text-on-deep',
  neutral: 'text-neutral',
  info: 'text-info',
  good: 'text-good',
  warning: 'text-warning',
  bad: 'text-bad',
};

export type TextColor = keyof typeof COLORS;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
}

export function Text({ variant = 'body', color, className = '', ...props }: TextProps) {
  const ink = COLORS[color ?? (variant === 'caption' ? 'muted' : 'ink')];
  const limit = props.maxFontSizeMultiplier;
  return (
    <NativeText
      testID={limit ? `grows-to-${limit}` : undefined}
      className={`${VARIANTS[variant]} ${ink} ${className}`}
      {...props}
    />
  );
}
