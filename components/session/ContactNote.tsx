import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLabContact } from '@/hooks/useLabContact';

function Contact({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Pressable
      role="link"
      onPress={onPress}
      className="min-h-11 max-w-full flex-row items-center gap-1.5 active:opacity-60"
    >
      <Icon name={icon} color="on-deep" size={16} />
      <Text variant="label" color="on-deep" className="shrink underline">
        {label}
      </Text>
    </Pressable>
  );
}

export function ContactLinks() {
  const lab = useLabContact();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5 self-stretch">
      <Contact icon="call" label={lab.phone} onPress={lab.dial} />
      <Contact icon="mail" label={lab.email} onPress={lab.write} />
    </View>
  );
}

export function ContactNote() {
  return (
    <View className="items-center">
      <Text variant="strong" color="on-deep">
        Need an account?
      </Text>
      <Text color="on-deep" className="text-center">
        Contact the laboratory to have one issued.
      </Text>
      <ContactLinks />
    </View>
  );
}
