/** Runs in a page: keeps its connections and microphones, so that a test can listen in. */
export function installEar() {
  const ear = (window.ear = { peers: [], microphones: [] });
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(settings) {
      super(settings);
      ear.peers.push(this);
    }
  };
  navigator.mediaDevices.getUserMedia = async function (wanted) {
    if (ear.denied) throw new DOMException('Permission denied', 'NotAllowedError');
    const stream = await MediaDevices.prototype.getUserMedia.call(this, wanted);
    ear.microphones.push(stream);
    return stream;
  };
  /** One figure of the sound that the latest connection has received. */
  ear.received = async figure => {
    const stats = [...((await ear.peers.at(-1)?.getStats())?.values() ?? [])];
    return stats.find(it => it.type === 'inbound-rtp')?.[figure] ?? 0;
  };
}
