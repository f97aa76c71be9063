import { execFileSync, spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { LOOPBACK } from '@/dev/addresses';

import { newFolder } from './connector';

/** For a test that needs a program which `.ci/run` installs, and a developer may not have. */
export const testWith = (program, ...args) => (spawnSync(program, args).error ? test.skip : test);

export const testWithOpenssl = testWith('openssl', 'version');

/** The files of a new self-signed certificate for this computer. */
export function newCertificate() {
  const [cert, key] = ['cert.pem', 'key.pem'].map(name => join(newFolder(), name));
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -subj /CN=test -addext subjectAltName=IP:${LOOPBACK}`;
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', key], { stdio: 'pipe' });
  return { cert, key };
}
