import { LOOPBACK, type LocalPorts } from '@/dev/addresses';

interface EmulatedFunction {
  id: string;
  name: string;
  httpsTrigger?: object;
  eventTrigger?: {
    eventType: string;
    eventFilters: object;
    eventFilterPathPatterns: { document: string };
  };
}

export async function emulatedFunctions(ports: LocalPorts, host = LOOPBACK) {
  const { backends } = await (await fetch(`http://${host}:${ports.functions}/backends`)).json();
  return backends[0].functionTriggers as EmulatedFunction[];
}
