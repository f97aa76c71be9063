// The phone's SDK compiles Firestore's protocol for each app that a test opens. Once a file will do.
jest.mock('@grpc/proto-loader', () => {
  const loader = jest.requireActual('@grpc/proto-loader');
  const compiled = new Map();
  function fromJSON(protocol, options) {
    if (!compiled.has(protocol)) compiled.set(protocol, loader.fromJSON(protocol, options));
    return compiled.get(protocol);
  }
  return { ...loader, fromJSON };
});
