// One contract for every CallAudio. It runs in Chromium, where the real one has WebRTC to run on.
import { expect, test } from '@playwright/test';
import { build } from 'esbuild';

/** For each, a script that gives the page `newAudio()`: a CallAudio with a view of its `device`. */
const VERSIONS = {
  timers: `
    import { timerCallAudio } from '@/dev/local/call-audio';
    window.newAudio = timerCallAudio;`,
  WebRTC: `
    import { browserCallAudio } from '@/dev/browser/call-audio';
    window.newAudio = options => (${observed})(browserCallAudio(), options);`,
};

function observed(audio, { allowed = true } = {}) {
  let track;
  navigator.mediaDevices.getUserMedia = async function (wanted) {
    if (!allowed) throw new DOMException('Permission denied', 'NotAllowedError');
    const stream = await MediaDevices.prototype.getUserMedia.call(this, wanted);
    [track] = stream.getTracks();
    return stream;
  };
  const device = () => ({
    microphone: track?.readyState !== 'live' ? 'off' : track.enabled ? 'on' : 'muted',
    route: document.querySelector('audio')?.dataset.route ?? 'none',
  });
  return Object.defineProperty(audio, 'device', { get: device });
}

for (const [name, contents] of Object.entries(VERSIONS)) {
  test(`CallAudio on ${name} keeps the contract`, async ({ page }) => {
    const { outputFiles } = await build({
      stdin: { contents, resolveDir: '.' },
      bundle: true,
      write: false,
    });
    await page.goto('/pdf-view.css');
    await page.addScriptTag({ content: outputFiles[0].text });
    const deviceAfter = async step => {
      await page.evaluate(step);
      return page.evaluate('Object.values(audio.device).join(", ")');
    };

    expect(await deviceAfter('audio = newAudio(); audio.setSpeaker(true)')).toBe('off, none');
    expect(await deviceAfter('audio.start()')).toBe('on, earpiece');
    expect(await deviceAfter('audio.setSpeaker(true); audio.mute(true)')).toBe('muted, speaker');
    expect(await deviceAfter('audio.setSpeaker(false); audio.mute(false)')).toBe('on, earpiece');
    expect(await deviceAfter('audio.stop(); audio.stop(); audio.mute(true)')).toBe('off, none');
    expect(
      await deviceAfter('audio = newAudio(); Promise.all([audio.start(), audio.stop()])')
    ).toBe('off, none');
    expect(await page.evaluate('newAudio({ allowed: false }).start().catch(it => it.kind)')).toBe(
      'denied'
    );

    const connected = await page.evaluate(async () => {
      const ends = [window.newAudio(), window.newAudio()];
      const listeners = [[], []];
      await Promise.all(ends.map(end => end.start()));
      const connect = (end, index) =>
        new Promise(resolve =>
          end.connect({
            outgoing: index === 1,
            iceServers: [],
            send: handshake => setTimeout(() => listeners[1 - index].forEach(it => it(handshake))),
            onReceive: listener => listeners[index].push(listener),
            onSound: flowing => flowing && resolve(true),
          })
        );
      return Promise.all(ends.map(connect));
    });
    expect(connected).toEqual([true, true]);
  });
}
