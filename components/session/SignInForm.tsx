import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/hooks/session/useSignIn';

export function SignInForm() {
  const { form, message, submit, busy, reset } = useSignIn();
  const [revealed, setRevealed] = useState(false);
  return (
    <FormProvider {...form}>
      <View className="gap-3 rounded-3xl bg-surface p-5">
        <Text variant="title" role="heading">
          Sign in
        </Text>
        {message && <Callout tone={message.tone} title={message.title} />}
        <TextField
          name="email"
          next="password"
          label="Email"
          icon="mail-outline"
          placeholder="you@centre.example"
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          name="password"
          label="Password"
          icon="lock-closed-outline"
          placeholder="Your password"
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={!revealed}
          returnKeyType="go"
          onSubmitEditing={submit}
          end={
            <IconButton
              variant="bare"
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={revealed ? 'Hide password' : 'Show password'}
              onPress={() => setRevealed(!revealed)}
            />
          }
        />
        <Button
          label="Forgot password"
          variant="quiet"
          className="-my-2 -mr-3 self-end"
          busy={reset.busy}
          onPress={reset.run}
        />
        <Button label={message?.unreachable ? 'Retry' : 'Sign in'} busy={busy} onPress={submit} />
      </View>
    </FormProvider>
  );
}
