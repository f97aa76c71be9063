import { renderHook } from '@testing-library/react-native';

import { useSession } from '@/contexts/AppContext';
import { useUpkeep } from '@/hooks/useUpkeep';
import { newHandset } from '@/test/support/handset';

jest.mock('@/contexts/AppContext', () => ({ useSession: jest.fn() }));
jest.mock('@/services/menu/sync', () => ({}));
jest.mock('@/services/report-handover', () => ({ handoverOutbox() {} }));
jest.mock('@/services/reports', () => ({ dropStaleReports: () => () => {} }));

test.each(['client', 'agent', 'admin'])('the last run’s copies go at start: %s', async role => {
  const ports = newHandset();
  await ports.device.files.write('temporary/Mira.pdf', new Uint8Array(1));
  useSession.mockReturnValue({ user: { role }, ports });
  renderHook(useUpkeep);
  expect(await ports.device.files.list('temporary')).toEqual([]);
});
