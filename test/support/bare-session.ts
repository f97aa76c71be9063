import { createMirror } from '@/services/storage/mirror';

/** As much of a session as the services that only store need. */
export function bareSession(ports, user) {
  const services = new Map();
  return {
    user,
    ports,
    mirror: createMirror(ports.storage, user.id),
    own: (name, create) => services.get(name) ?? services.set(name, create()).get(name),
  };
}
