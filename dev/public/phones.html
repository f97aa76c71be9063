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
      padding-left: 20px;
    }
    li {
      margin-bottom: 10px;
    }
    h2 {
      margin: 0 0 8px;
      font-size: 14px;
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
    <ol>
      <li>On the staff phone, open <b>Desk</b> and find <b>LV-240180</b>.</li>
      <li>Tap <b>Mark received</b>, and watch its chip move on the client's phone.</li>
      <li>
        Tap <b>Publish report</b> and choose <a href="/demo/LV-240180.pdf" download>this PDF</a>.
      </li>
      <li>On the client's phone, open the report and send it to the patient.</li>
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
</html>
