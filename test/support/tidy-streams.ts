// The Firestore emulator can go on notifying a stream that closed with listeners on it, and then
// fails whoever's write comes next. So an app's stream closes only once its listeners have gone.
jest.mock('@grpc/grpc-js', () => {
  const grpc = jest.requireActual('@grpc/grpc-js');

  function closingTidily(stream) {
    const [write, end] = [stream.write.bind(stream), stream.end.bind(stream)];
    const [wanted, onServer] = [new Set(), new Set()];
    let closing = false;
    const endIfIdle = () => closing && onServer.size === 0 && end();

    stream.on('data', ({ targetChange, documentDelete }) => {
      // The emulator dates "no such document" after a write that is still committing, and the SDK
      // would then drop that write as stale. With no date, the SDK keeps no note of the absence.
      if (documentDelete) documentDelete.readTime = null;
      if (targetChange?.targetChangeType !== 'REMOVE') return;
      targetChange.targetIds.forEach(id => onServer.delete(id));
      endIfIdle();
    });
    stream.write = message => {
      if (message.addTarget) [wanted, onServer].forEach(ids => ids.add(message.addTarget.targetId));
      wanted.delete(message.removeTarget);
      stream.database = message.database;
      return write(message);
    };
    stream.end = () => {
      closing = true;
      for (const id of wanted) {
        if (onServer.has(id)) write({ database: stream.database, removeTarget: id });
      }
      endIfIdle();
    };
    return stream;
  }

  return {
    ...grpc,
    loadPackageDefinition(definition) {
      const loaded = grpc.loadPackageDefinition(definition);
      const client = loaded.google.firestore.v1.Firestore.prototype;
      const { Listen } = client;
      client.Listen = function (...request) {
        return closingTidily(Listen.apply(this, request));
      };
      return loaded;
    },
  };
});
