import { compact } from 'es-toolkit/array/compact';
import { filterAsync } from 'es-toolkit/array/filterAsync';
import { uniq } from 'es-toolkit/array/uniq';

import type { GoogleApi } from '@/scripts/support/google-api';

import { deploy, faultFor, onGoogle } from './check';
import { deleteFunctions, deployedFunctions, EXPECTED, namesOf } from './deployed';

interface Policy {
  bindings?: { role: string; members: string[] }[];
}

const rolesOf = (member: string, { bindings = [] }: Policy) =>
  bindings.filter(it => it.members.includes(member)).map(it => it.role);

export const checkSecrets = onGoogle(async (id, google) => {
  const missing = await filterAsync(uniq(EXPECTED.flatMap(it => it.secrets)), async name => {
    const latest = `secretmanager/v1/projects/${id}/secrets/${name}/versions/latest`;
    return (await google.find<{ state: string }>(latest))?.state !== 'ENABLED';
  });
  const set = (name: string) =>
    `openssl rand -hex 32 | tr -d '\\n' | npx firebase functions:secrets:set ${name} --project ${id} --data-file -`;
  return faultFor(missing, names => ({
    wrong: `Missing or disabled: ${names.join(', ')}.`,
    mend: [...names.map(set), deploy(id, 'functions')],
  }));
});

export const checkDeployed = onGoogle(async (id, google) => {
  const deployed = await deployedFunctions(id, google);
  const regions = uniq(deployed.map(it => it.region));
  return [
    ...faultFor(
      EXPECTED.filter(({ name }) => !deployed.some(it => it.name === name)),
      missing => ({ wrong: `Missing: ${namesOf(missing)}.`, mend: [deploy(id, 'functions')] })
    ),
    ...deployed
      .filter(it => it.state !== 'ACTIVE')
      .map(it => ({
        wrong: [
          `${it.name} is ${it.state}.`,
          ...(it.stateMessages ?? []).map(why => why.message),
        ].join(' '),
        mend:
          it.state === 'DEPLOYING'
            ? ['Wait for the deploy to end.']
            : [deleteFunctions(id, [it]), deploy(id, `functions:${it.name}`)],
      })),
    ...faultFor(regions.slice(1), () => ({
      wrong: `The functions are in ${regions.join(' and ')}, and the app calls only one region.`,
      mend: [`Set REGION in functions/.env.${id} to the app’s region.`, deploy(id, 'functions')],
    })),
  ];
});

async function letsAnyoneCall(google: GoogleApi, service: string) {
  if ((await google.get<{ invokerIamDisabled?: boolean }>(`run/v2/${service}`)).invokerIamDisabled)
    return true;
  const policy = await google.get<Policy>(`run/v2/${service}:getIamPolicy`);
  return rolesOf('allUsers', policy).includes('roles/run.invoker');
}

/** `firebase deploy` makes a function public only as it creates it, so a second deploy mends nothing. */
export const checkPublic = onGoogle(async (id, google) => {
  const served = (await deployedFunctions(id, google)).flatMap(({ serviceConfig = {}, ...it }) => {
    const { service, ingressSettings = 'ALLOW_ALL' } = serviceConfig;
    return service && !it.isTrigger ? { ...it, service, ingressSettings } : [];
  });
  const update = (flag: string) => (it: (typeof served)[number]) =>
    `gcloud run services update ${it.service.split('/').at(-1)} --project ${id} --region ${it.region} ${flag}`;
  return [
    ...faultFor(
      await filterAsync(served, async it => !(await letsAnyoneCall(google, it.service))),
      closed => ({
        wrong: `Google turns the app away from ${namesOf(closed)}. Deploying again does not mend this.`,
        mend: closed.map(update('--no-invoker-iam-check')),
      })
    ),
    ...faultFor(
      served.filter(it => it.ingressSettings !== 'ALLOW_ALL'),
      closed => ({
        wrong: `Closed to the internet: ${namesOf(closed)}.`,
        mend: closed.map(update('--ingress all')),
      })
    ),
  ];
});

const ROLES_OVER_ALL = ['roles/owner', 'roles/editor'];
const ROLES_NEEDED = [
  'roles/datastore.user',
  'roles/firebaseauth.admin',
  'roles/cloudbuild.builds.builder',
];

/** In an organisation, the account that builds and runs the functions starts with no role. */
export const checkRoles = onGoogle(async (id, google) => {
  const project = `cloudresourcemanager/v1/projects/${id}`;
  const inUse = compact(
    (await deployedFunctions(id, google)).map(it => it.serviceConfig?.serviceAccountEmail)
  );
  const { projectNumber } = await google.get<{ projectNumber: string }>(project);
  const policy = await google.get<Policy>(`${project}:getIamPolicy`, {});
  const emails =
    inUse.length > 0 ? uniq(inUse) : [`${projectNumber}-compute@developer.gserviceaccount.com`];

  return emails.flatMap(email => {
    const member = `serviceAccount:${email}`;
    const held = rolesOf(member, policy);
    if (held.some(role => ROLES_OVER_ALL.includes(role))) return [];
    return faultFor(
      ROLES_NEEDED.filter(role => !held.includes(role)),
      lacking => ({
        wrong: `The project does not grant ${lacking.join(', ')} to ${email}, which builds and runs the functions.`,
        mend: lacking.map(
          role => `gcloud projects add-iam-policy-binding ${id} --member ${member} --role ${role}`
        ),
      })
    );
  });
});
