import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAccount, useIsStaff, useName } from '@/hooks/people/usePeople';
import { useAnnounce } from '@/hooks/useAnnounce';

interface Props {
  clientAccountId: string;
  peerId: string | null;
  status: string;
  /** Why the call failed. */
  problem?: string;
  /** In the top corner. */
  corner?: ReactNode;
  /** Under the status. */
  detail?: ReactNode;
  /** The controls, which stay under the thumb while the rest scrolls. */
  children: ReactNode;
}

const LONG_TITLE = 24;
/** A shorter screen, or one with larger text, gives the picture's room to the words. */
const ROOM_FOR_PICTURE = 600;
const ROOM_FOR_PROBLEM = 160;

function Title({ children }: { children: string }) {
  const variant = children.length > LONG_TITLE ? 'title' : 'display';
  return (
    <Text role="heading" variant={variant} color="on-deep" className="text-center" capped>
      {children}
    </Text>
  );
}

function AccountTitle({ id }: { id: string }) {
  return <Title>{useAccount(id).row?.name ?? 'Client'}</Title>;
}

/** The layout of every call screen: who is at the other end, how the call stands, what to do. */
export function CallStage(props: Props) {
  const { clientAccountId, peerId, status, problem, corner, detail, children } = props;
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const staff = useIsStaff();
  const name = useName(peerId);
  const spare = height / fontScale - ROOM_FOR_PICTURE - (problem ? ROOM_FOR_PROBLEM : 0);
  useAnnounce(status);
  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
      <View className="h-14 items-start px-4 pt-3">{corner}</View>
      <ScrollView
        tabIndex={0}
        contentContainerClassName="w-full max-w-md items-center gap-2 self-center px-6 py-4"
      >
        {spare >= 0 && (
          <View
            className="mb-4 rounded-full bg-on-deep/10 p-[18px]"
            style={{ marginTop: spare / 4 }}
          >
            <View className="h-32 w-32 items-center justify-center rounded-full bg-on-deep/10">
              <Icon name={staff ? 'business' : 'headset'} color="on-deep" size={56} />
            </View>
          </View>
        )}
        {staff ? <AccountTitle id={clientAccountId} /> : <Title>Lab support</Title>}
        {name ? (
          <Text capped variant="strong" color="on-deep" className="text-center">
            {name}
          </Text>
        ) : null}
        {problem ? (
          <Text role="alert" variant="title" color="on-deep" className="mt-3 text-center">
            {status}
          </Text>
        ) : null}
        <Text color="on-deep" className="text-center">
          {problem ?? status}
        </Text>
        {detail}
      </ScrollView>
      <View className="w-full max-w-md self-center px-4 pb-4">{children}</View>
    </View>
  );
}
