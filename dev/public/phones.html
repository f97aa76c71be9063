<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Vialine demo lab</title>
  <style>
    :root {
      color-scheme: light dark;
    }
    body {
      display: flex;
      flex-wrap: wrap;
      justify-content: center;
      align-items: center;
      gap: 16px 40px;
      min-height: 100vh;
      margin: 0;
      font:
        15px/1.5 system-ui,
        sans-serif;
      background: light-dark(#e2e8f0, #020617);
    }
    aside {
      width: 270px;
    }
    ol {
      margin: 0 0 16px;
      padding-left: 20px;
    }
    li {
      margin-bottom: 6px;
    }
    h2 {
      margin: 0 0 8px;
      font-size: 14px;
    }
    button {
      width: 100%;
      min-height: 44px;
      border: 0;
      border-radius: 12px;
      font: inherit;
      font-weight: 600;
      color: light-dark(#fff, #0f172a);
      background: light-dark(#0f172a, #e2e8f0);
      cursor: pointer;
    }
    button:disabled {
      opacity: 0.6;
      cursor: progress;
    }
    output {
      display: block;
      min-height: 3em;
      margin: 8px 0 16px;
    }
    section h2 {
      text-align: center;
    }
    iframe {
      width: 390px;
      height: min(820px, 100vh - 72px);
      border: 8px solid light-dark(#0f172a, #334155);
      border-radius: 32px;
    }
  </style>
  <aside>
    <h1>Vialine</h1>
    <button>Start a pretend lab system</button>
    <output>It takes a sample to its report, with no tap on the staff phone.</output>
    <h2>A report in parts</h2>
    <ol>
      <li>On the staff phone, open <b>Desk</b>, find <b>LV-240180</b> and open it.</li>
      <li>Tap <b>Mark received</b>, and watch Arjun Nair's row change on the client's phone.</li>
      <li>
        Tap <b>Publish report</b> and choose
        <a href="/demo/LV-240180-blood-count.pdf" download>the blood count</a>.
      </li>
      <li>
        The client reads “1 of 3 ready”. Open the sample there, and tap <b>Send what is ready</b>.
      </li>
    </ol>
    <h2>A critical result</h2>
    <ol start="5">
      <li>
        On the staff phone, tap <b>Raise a critical result</b>, for a potassium of 7.1 mmol/L.
      </li>
      <li>
        On the client's <b>Samples</b>, tap the red banner, give a full name and tap
        <b>Acknowledge</b>.
      </li>
      <li>
        Publish <a href="/demo/LV-240180-the-rest.pdf" download>the rest</a>, and the report is
        ready.
      </li>
    </ol>
    <p>
      The terminal lists every test login. <a href="/" target="_blank">Open a third phone</a> to use
      another.
    </p>
  </aside>
  <section>
    <h2>Collection centre</h2>
    <iframe name="client" title="A client's phone" src="/" allow="microphone; autoplay"></iframe>
  </section>
  <section>
    <h2>Laboratory staff</h2>
    <iframe name="admin" title="A staff phone" src="/" allow="microphone; autoplay"></iframe>
  </section>
  <script type="module">
    const button = document.querySelector('button');
    const output = document.querySelector('output');
    // The tools port of dev/addresses.ts.
    const address = `http://127.0.0.1:${Number(location.port) + 4}/lab-system`;

    button.onclick = async () => {
      button.disabled = true;
      output.value = 'Starting. Watch Samples on the client’s phone.';
      try {
        const { body } = await fetch(address, { method: 'POST' });
        const write = lines => void (output.value = lines.trim().split('\n').at(-1));
        await body.pipeThrough(new TextDecoderStream()).pipeTo(new WritableStream({ write }));
        button.textContent = 'Send another sample';
      } catch {
        output.value = 'There was no answer. Is npm run dev still running?';
      }
      button.disabled = false;
    };
  </script>
</html>
