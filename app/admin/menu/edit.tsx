import { Redirect, useLocalSearchParams } from 'expo-router';

import { TestForm } from '@/components/menu/TestForm';
import { useMenu } from '@/hooks/menu/useMenu';

export default function EditTest() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const test = useMenu().menu.get(code);
  return test ? <TestForm key={code} editing={test} /> : <Redirect href="/admin/menu" />;
}
