import { View, type ViewProps } from 'react-native';

/** Full width on a phone, and a readable width on a tablet. */
export function Column({ className = '', ...props }: ViewProps) {
  return <View className={`w-full max-w-2xl self-center ${className}`} {...props} />;
}
