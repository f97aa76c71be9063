import { Redirect, useLocalSearchParams } from 'expo-router';

import { SamplesBehind } from '@/components/month/SamplesBehind';
import { figureLinkSchema } from '@/lib/month/views';

export default function MonthSamples() {
  const link = figureLinkSchema.safeParse(useLocalSearchParams()).data;
  return link ? <SamplesBehind link={link} /> : <Redirect href="/month" />;
}
