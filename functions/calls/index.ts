import { onDocumentCreated } from 'firebase-functions/firestore';

import { serve } from '@/functions/core/serve';
import { region, turnSecret } from '@/functions/core/settings';
import { voiceCalls } from '@/lib/contract/calls';

import { accept, report, ring } from './move';
import { place } from './place';
import { failIfUnanswered } from './time-out';

export const calls = serve(voiceCalls, { place, ring, accept, report }, { secrets: [turnSecret] });

export const callPlaced = onDocumentCreated(
  { document: 'calls/{id}', region, timeoutSeconds: 120 },
  ({ params }) => failIfUnanswered(params.id)
);
