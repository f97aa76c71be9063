import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContactNote } from '@/components/session/ContactNote';
import { SignInForm } from '@/components/session/SignInForm';
import { DeepBackground } from '@/components/ui/DeepBackground';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';

/** Keeps the Sign in button above the keyboard while the password is typed. */
const ROOM_UNDER_FIELD = 150;

export default function SignIn() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <DeepBackground>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
      >
        <View className="w-full max-w-md grow justify-center gap-6 self-center p-5">
          <View className="items-center gap-1">
            <Mark />
            <Text capped variant="display" color="on-deep" className="mt-2">
              Vialine
            </Text>
            <Text capped color="on-deep" className="text-center">
              Every sample, from draw to report
            </Text>
          </View>
          <SignInForm />
          <ContactNote />
        </View>
      </KeyboardAwareScrollView>
    </DeepBackground>
  );
}
