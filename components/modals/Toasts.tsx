import { useIsFocused } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { TONE_BOX, TONE_ICON } from '@/components/ui/tones';
import { useFeedback, type ShownToast } from '@/contexts/FeedbackContext';
import { useColors } from '@/hooks/useColors';
import { useSignal } from '@/hooks/useSignal';

/** Any more wait their turn. */
const SHOWN_AT_ONCE = 2;
/** Toasts sit under the title, so that Back stays in reach. */
const TITLE_HEIGHT = 64;

const isBad = (toast: ShownToast) => toast.tone === 'bad';

/** It stays longer, and can be dismissed. */
export const staysLonger = (toast: ShownToast) => isBad(toast) || Boolean(toast.onPress);

/** News, or else the results of what the user did. A failure never waits behind good news. */
export const useToastsInView = (news: boolean) =>
  useSignal(useFeedback().toasts)
    .filter(toast => Boolean(toast.news) === news)
    .sort((a, b) => Number(isBad(b)) - Number(isBad(a)))
    .slice(0, SHOWN_AT_ONCE);

function ToastCard({ toast }: { toast: ShownToast }) {
  const { id, title, body, tone = 'good', news, onPress } = toast;
  const { dismiss } = useFeedback();
  const colors = useColors();

  const words = (
    <View className="min-h-12 flex-row items-center gap-2.5 px-3 py-2.5">
      <Icon name={TONE_ICON[tone]} color={tone} size={22} />
      <View className="flex-1">
        <Text variant="strong" capped={news}>
          {title}
        </Text>
        {body ? (
          <Text variant="caption" capped={news}>
            {body}
          </Text>
        ) : null}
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
      pointerEvents={staysLonger(toast) ? 'auto' : 'none'}
      className={`w-full flex-row items-center overflow-hidden rounded-2xl border ${news ? TONE_BOX[tone] : 'max-w-md border-edge bg-surface'}`}
      style={news ? undefined : { boxShadow: `0 6px 20px ${colors.scrim}33` }}
    >
      <View className="w-1.5 self-stretch" style={{ backgroundColor: colors[tone] }} />
      {onPress ? (
        <Pressable role="button" onPress={open} className="flex-1 active:opacity-60">
          {words}
        </Pressable>
      ) : (
        <View className="flex-1">{words}</View>
      )}
      {staysLonger(toast) && (
        <IconButton icon="close" label="Dismiss" variant="bare" onPress={() => dismiss(id)} />
      )}
    </View>
  );
}

/** News has a strip under a screen's content, so that it covers no control and moves no row. */
export function NewsStrip() {
  const news = useToastsInView(true);
  if (!useIsFocused() || news.length === 0) return null;
  return (
    <SecondTapGuard className="border-t border-hairline bg-page">
      <Column className="gap-1.5 px-3 py-1.5">
        {news.map(toast => (
          <ToastCard key={toast.id} toast={toast} />
        ))}
      </Column>
    </SecondTapGuard>
  );
}

export function Toasts() {
  const toasts = useToastsInView(false);
  const { top } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 items-center gap-2"
      style={{ top: top + TITLE_HEIGHT }}
    >
      {toasts.map(toast => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </View>
  );
}
