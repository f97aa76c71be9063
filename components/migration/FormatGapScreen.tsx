import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContactLinks } from '@/components/session/ContactNote';
import { Button } from '@/components/ui/Button';
import { DeepBackground } from '@/components/ui/DeepBackground';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { usePorts } from '@/contexts/AppContext';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { FormatGap } from '@/lib/format';

const WORDING: Record<FormatGap, { title: string; reason: string }> = {
  app_behind: {
    title: 'Update Vialine',
    reason: 'The laboratory has moved to a newer version. Update to see samples and reports again.',
  },
  restoring: {
    title: 'Restore in progress',
    reason:
      'The laboratory is restoring its records from a backup. Check your latest work afterwards.',
  },
  migrating: {
    title: 'Upgrade in progress',
    reason: 'The laboratory is moving its records to a new version of Vialine.',
  },
  server_behind: {
    title: 'Waiting for the laboratory',
    reason: 'This phone has a new version of Vialine, which the laboratory has not moved to yet.',
  },
};

function Point({ icon, title, children }: { icon: IconName; title: string; children: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} color="action" size={22} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{title}</Text>
        <Text color="muted">{children}</Text>
      </View>
    </View>
  );
}

function HowToUpdate() {
  const { updateUrl } = usePorts();
  const open = useOpenLink();
  const where = updateUrl ? '' : 'Get the update where you got Vialine. ';
  return (
    <>
      <Point icon="phone-portrait-outline" title="Do not uninstall first">
        {`${where}Uninstalling would erase anything unsent.`}
      </Point>
      {updateUrl && (
        <Button label="Get the update" icon="download-outline" onPress={() => open(updateUrl)} />
      )}
    </>
  );
}

/** Takes the place of the whole app, so that nothing on it can be out of date. */
export function FormatGapScreen({ gap }: { gap: FormatGap }) {
  const { top, bottom } = useSafeAreaInsets();
  const { title, reason } = WORDING[gap];
  return (
    <DeepBackground>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}>
        <View className="w-full max-w-md grow justify-center gap-6 self-center p-5">
          <View role="alert" className="items-center gap-1">
            <Mark />
            <Text
              capped
              variant="display"
              color="on-deep"
              role="heading"
              className="mt-2 text-center"
            >
              {title}
            </Text>
            <Text color="on-deep" className="text-center">
              {reason}
            </Text>
          </View>
          <View className="gap-4 rounded-3xl bg-surface p-5">
            <Point icon="shield-checkmark-outline" title="Anything unsent is safe">
              Messages, bookings, scans and quotes wait on this phone, and are sent afterwards.
            </Point>
            {gap === 'app_behind' ? (
              <HowToUpdate />
            ) : (
              <Point icon="time-outline" title="Just stay online">
                Vialine opens by itself as soon as the laboratory is ready.
              </Point>
            )}
          </View>
          <View className="items-center">
            <Text variant="strong" color="on-deep" className="text-center">
              Something urgent? Contact the laboratory.
            </Text>
            <ContactLinks />
          </View>
        </View>
      </ScrollView>
    </DeepBackground>
  );
}
