import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: 'font-heavy text-[28px] leading-[36px]',
  lead: 'font-heavy text-[22px] leading-[30px]',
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
  /** For what stays on screen or has a fixed shape: it follows the phone's text size only so far. */
  capped?: boolean;
}

/** The test id lets screenshots in a browser keep to the same limit. */
export const growsTo = (limit: number) => ({
  maxFontSizeMultiplier: limit,
  testID: `grows-to-${limit}`,
});

export const CAPPED = growsTo(1.4);

export function Text({ variant = 'body', color, capped, className = '', ...props }: TextProps) {
  const ink = COLORS[color ?? (variant === 'caption' ? 'muted' : 'ink')];
  return (
    <NativeText
      {...(capped && CAPPED)}
      className={`${VARIANTS[variant]} ${ink} ${className}`}
      {...props}
    />
  );
}
