import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import declared from '@/firestore.indexes.json';
import { readStoredFormat } from '@/functions/core/format';
import { users } from '@/functions/core/records';
import { hasRulesFor } from '@/functions/migration/deployed-rules';
import { FORMAT, formatGap, type FormatGap } from '@/lib/format';
import { countOf } from '@/lib/text';
import type { GoogleApi } from '@/scripts/support/google-api';
import { declaredForm, describeIndex, type ListedIndex } from '@/scripts/support/indexes';
import { ROOT } from '@/scripts/support/processes';

import { databaseOf, deploy, faultFor, onGoogle, type Check, type Fault } from './check';

const INDEXES_SHOWN = 5;

async function releasedRules(id: string, google: GoogleApi) {
  const address = `firebaserules/v1/projects/${id}/releases/cloud.firestore`;
  const release = await google.find<{ rulesetName: string }>(address);
  if (!release) return null;
  const ruleset = `firebaserules/v1/${release.rulesetName}`;
  const { source } = await google.get<{ source: { files: { content: string }[] } }>(ruleset);
  return source.files.map(file => file.content).join('');
}

export const checkRules: Check = async ({ id, google }) => {
  const mend = [deploy(id, 'firestore:rules')];
  if (!(await hasRulesFor(id, FORMAT))) {
    return [{ wrong: `The rules in force are not those of format ${FORMAT}.`, mend }];
  }
  if (!google) return [];
  const own = readFileSync(join(ROOT, 'firestore.rules'), 'utf8');
  const isSame =
    (await releasedRules(id, google))?.replaceAll('\r', '') === own.replaceAll('\r', '');
  return isSame ? [] : [{ wrong: 'The deployed rules differ from firestore.rules.', mend }];
};

interface ListedField {
  name: string;
  indexConfig?: { indexes?: { state?: string }[] };
  ttlConfig?: { state?: string };
}

interface Override {
  collectionGroup: string;
  fieldPath: string;
  indexes: object[];
  ttl?: boolean;
}

/** The state of each index and field setting that this release declares, by its description. */
async function indexStates(id: string, google: GoogleApi): Promise<[string, string][]> {
  const all = `${databaseOf(id)}/collectionGroups/-`;
  const filter = encodeURIComponent('indexConfig.usesAncestorConfig=false OR ttlConfig:*');
  const indexes = await google.list<ListedIndex & { state: string }>(`${all}/indexes`, 'indexes');
  const fields = await google.list<ListedField>(`${all}/fields?filter=${filter}`, 'fields');
  const states = new Map(indexes.map(it => [describeIndex(declaredForm(it)), it.state]));

  function stateOf({ collectionGroup, fieldPath, indexes: wanted, ttl }: Override) {
    const field = fields.find(it => it.name.endsWith(`/${collectionGroup}/fields/${fieldPath}`));
    const found = field?.indexConfig?.indexes ?? [];
    if (!field || found.length !== wanted.length || (ttl && !field.ttlConfig)) return 'MISSING';
    if (field.ttlConfig?.state === 'NEEDS_REPAIR') return 'NEEDS_REPAIR';
    return found.find(it => it.state !== 'READY')?.state ?? 'READY';
  }
  return [
    ...declared.indexes
      .map(describeIndex)
      .map((it): [string, string] => [it, states.get(it) ?? 'MISSING']),
    ...declared.fieldOverrides.map((it): [string, string] => [
      `${it.collectionGroup}.${it.fieldPath}`,
      stateOf(it),
    ]),
  ];
}

export const checkIndexes = onGoogle(async (id, google) => {
  const states = await indexStates(id, google);
  const unready = states.filter(([, state]) => state !== 'READY');
  const fault = (has: (state: string) => boolean, what: string, mend: string[]) =>
    faultFor(
      unready.filter(([, state]) => has(state)).map(([index]) => index),
      some => {
        const shown = [...some.slice(0, INDEXES_SHOWN), ...(some[INDEXES_SHOWN] ? ['…'] : [])];
        return {
          wrong: `${countOf(some.length, 'index', 'indexes')} ${what}: ${shown.join('; ')}`,
          mend,
        };
      }
    );
  const deployThem = deploy(id, 'firestore:indexes');
  return [
    ...fault(it => it === 'MISSING', 'missing', [deployThem]),
    ...fault(it => it === 'CREATING', 'still being built', [
      'Wait. Lists that need one stay offline until it is built.',
    ]),
    ...fault(it => it !== 'MISSING' && it !== 'CREATING', 'broken', [
      'Delete each in the console, under Firestore, Indexes or Time-to-live.',
      deployThem,
    ]),
  ];
});

export const checkFormat: Check = async ({ id }) => {
  const stored = await readStoredFormat();
  const gap = formatGap(stored);
  if (!gap) return [];
  const migrate = [`npm run migrate -- --project ${id}`];
  const faults: Record<FormatGap, Fault> = {
    app_behind: {
      wrong: 'A newer release has migrated this project.',
      mend: ['Check out that release, and run its check.'],
    },
    restoring: {
      wrong: 'The laboratory is closed for a restore.',
      mend: ['Finish the steps in docs/reference/restoring.md.'],
    },
    migrating: {
      wrong: 'A migration has not finished, so the laboratory is closed.',
      mend: migrate,
    },
    server_behind: (await users.limit(1).get()).empty
      ? {
          wrong: 'The project has no format yet, so no app opens.',
          mend: ['Make the first admin, as below.'],
        }
      : {
          wrong: `The data is at format ${stored.format}, and this release needs ${FORMAT}.`,
          mend: migrate,
        },
  };
  return [faults[gap]];
};

/** A schedule belongs to its database, so a restore leaves the project without one. */
export const checkBackups = onGoogle(async (id, google) => {
  if ((await google.list(`${databaseOf(id)}/backupSchedules`, 'backupSchedules')).length > 0)
    return [];
  const mend = [
    'Turn backups on under Firestore, Disaster recovery, as docs/reference/deploying.md prescribes.',
  ];
  return [{ wrong: 'The database has no backup schedule.', mend }];
});
