import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { AppError } from '@/lib/errors';
import type { Tone } from '@/lib/tone';

import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  /** One line on what to do. */
  message: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyProps) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <IconTile icon={icon} tone={tone} large />
      <Text variant="heading" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {children ? <View className="mt-3 min-w-40 gap-2">{children}</View> : null}
    </View>
  );
}

interface ErrorProps {
  error: AppError;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorProps) {
  const offline = error.kind === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'warning' : 'bad'}
      title={offline ? 'No connection' : 'This did not load'}
      message={error.message}
    >
      <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

/** The same where nothing else scrolls, so that Retry stays in reach on a short screen. */
export function ErrorPane(props: ErrorProps) {
  return (
    <ScrollView nestedScrollEnabled>
      <ErrorState {...props} />
    </ScrollView>
  );
}

export function Bone({ className }: { className: string }) {
  return <View className={`rounded-full bg-well ${className}`} />;
}

/** Cards in the shape of the content that is on its way. */
export function Skeleton({ cards = 4, lines = 2 }: { cards?: number; lines?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: cards }, (_, card) => (
        <Card key={card}>
          <View className="flex-row items-center justify-between">
            <Bone className="h-4 w-2/5" />
            <Bone className="h-6 w-1/4" />
          </View>
          {Array.from({ length: lines }, (_, line) => (
            <Bone key={line} className={line % 2 ? 'h-3 w-1/2' : 'h-3 w-3/4'} />
          ))}
        </Card>
      ))}
    </View>
  );
}

interface MissingProps extends EmptyProps {
  state: { loading: boolean; error: AppError | null; retry(): void };
  /** What shows while it loads, in the content's shape. */
  skeleton?: ReactNode;
}

/** What stands in for content that is not there: it is loading, it failed, or there is none. */
export function Missing({ state, skeleton = <Skeleton />, ...empty }: MissingProps) {
  if (state.error) return <ErrorState error={state.error} onRetry={state.retry} />;
  return state.loading ? skeleton : <EmptyState {...empty} />;
}
