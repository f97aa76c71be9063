const { readdirSync } = require('node:fs');
const { join } = require('node:path');

/** Imports run one way along this list. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'ports', 'lib'];
const NOT_SHIPPED = ['dev', 'test', 'bench', 'scripts'];

/**
 * Every folder that a layer may have. Within a layer, a folder imports only those before it here,
 * and the layer's loose files import none. So no two folders can come to import each other.
 */
const FOLDERS = [
  // What no feature owns.
  ...['core', 'ui', 'form', 'lists', 'modals', 'storage', 'session', 'live', 'outbox'],
  ...['media', 'tables', 'pdf'],
  // The features.
  ...['people', 'laboratory', 'menu', 'samples', 'notifications', 'reports', 'desk'],
  ...['quotes', 'bookings', 'feed', 'calls', 'chat', 'deletion', 'month'],
  // What puts the features together.
  ...['profile', 'admin', 'migration', 'restore', 'shell', 'app'],
];

const betweenLayers = [
  ...LAYERS.map((layer, depth) => ({
    target: layer,
    from: [...LAYERS.slice(0, depth), 'adapters', 'functions', 'connector', ...NOT_SHIPPED],
  })),
  { target: 'functions', from: [...LAYERS.slice(0, -1), 'adapters', 'connector', ...NOT_SHIPPED] },
  {
    target: 'connector',
    from: '.',
    except: ['connector', 'lib', 'node_modules'],
    message: 'The connector runs by itself, and imports only lib.',
  },
  {
    target: ['adapters', 'config', 'constants', 'index.tsx', 'start.tsx'],
    from: ['functions', 'connector', ...NOT_SHIPPED],
  },
];

function withinLayer(layer) {
  const entries = readdirSync(join(__dirname, '..', layer), { withFileTypes: true }).filter(
    ({ name }) => !['dist', 'node_modules', 'index.ts'].includes(name)
  );
  return entries.flatMap(entry => {
    const place = FOLDERS.indexOf(entry.name);
    if (entry.isDirectory() && place < 0) {
      throw new Error(`Give ${layer}/${entry.name} its place in scripts/import-rules.js.`);
    }
    const from = FOLDERS.slice(place + 1).map(folder => `${layer}/${folder}`);
    const message = 'A folder imports only those before it in scripts/import-rules.js.';
    return from.length > 0 ? { target: `${layer}/${entry.name}`, from, message } : [];
  });
}

/** The zones of ESLint's import/no-restricted-paths. */
exports.zones = [
  ...betweenLayers,
  ...['components', 'hooks', 'services', 'lib', 'functions'].flatMap(withinLayer),
];
