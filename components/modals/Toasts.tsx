import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TONE_ICON } from '@/components/ui/tones';
import { useFeedback, type ShownToast } from '@/contexts/FeedbackContext';
import { useColors } from '@/hooks/useColors';
import { useSignal } from '@/hooks/useSignal';
import { dotted } from '@/lib/text';

/** Any more wait their turn. */
const SHOWN_AT_ONCE = 2;
/** Toasts sit under the title, so that Back stays in reach. */
const TITLE_HEIGHT = 64;

function ToastCard({ toast }: { toast: ShownToast }) {
  const { id, title, body, tone = 'good', onPress } = toast;
  const { dismiss } = useFeedback();
  const colors = useColors();
  const lingers = tone === 'bad' || Boolean(onPress);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(dotted(title, body));
    const timer = setTimeout(() => dismiss(id), lingers ? 7000 : 3000);
    return () => clearTimeout(timer);
  }, [id, title, body, lingers, dismiss]);

  const words = (
    <View className="min-h-12 flex-row items-center gap-2.5 px-3 py-2.5">
      <Icon name={TONE_ICON[tone]} color={tone} size={22} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {body ? <Text variant="caption">{body}</Text> : null}
      </View>
    </View>
  );
  const open = () => {
    dismiss(id);
    onPress?.();
  };

  return (
    <View
      role="status"
      pointerEvents={lingers ? 'auto' : 'none'}
      className="w-full max-w-md flex-row items-center overflow-hidden rounded-2xl border border-edge bg-surface"
      style={{ boxShadow: `0 6px 20px ${colors.scrim}33` }}
    >
      <View className="w-1.5 self-stretch" style={{ backgroundColor: colors[tone] }} />
      {onPress ? (
        <Pressable role="button" onPress={open} className="flex-1 active:opacity-60">
          {words}
        </Pressable>
      ) : (
        <View className="flex-1">{words}</View>
      )}
      {lingers && (
        <IconButton icon="close" label="Dismiss" variant="bare" onPress={() => dismiss(id)} />
      )}
    </View>
  );
}

export function Toasts() {
  const toasts = useSignal(useFeedback().toasts);
  const { top } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 items-center gap-2"
      style={{ top: top + TITLE_HEIGHT }}
    >
      {toasts.slice(0, SHOWN_AT_ONCE).map(toast => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </View>
  );
}
