<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Saltbush inbox</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        --primary: light-dark(#b5451b, #f0936b);
        --tint: light-dark(#fbede6, #3a2218);
        --text: light-dark(#1c1714, #f5efe9);
        --muted: light-dark(#6b625b, #b3a89f);
        --background: light-dark(#ffffff, #171311);
        --surface: light-dark(#f8f5f1, #221d1a);
        --border: light-dark(#eae3db, #38302b);
      }
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        height: 100vh;
        display: grid;
        grid-template-columns: 340px 1fr;
        font:
          15px/1.45 system-ui,
          sans-serif;
        color: var(--text);
        background: var(--surface);
      }
      nav {
        overflow-y: auto;
        padding: 24px 12px;
        background: var(--background);
        border-right: 1px solid var(--border);
      }
      h1 {
        margin: 0 12px;
        font-size: 28px;
        color: var(--primary);
      }
      h2 {
        margin: 0;
        font-size: 20px;
      }
      p,
      small {
        margin: 0;
        color: var(--muted);
      }
      nav p {
        margin: 0 12px 16px;
      }
      button {
        display: grid;
        gap: 2px;
        width: 100%;
        padding: 12px;
        border: 0;
        border-radius: 12px;
        font: inherit;
        text-align: left;
        color: inherit;
        background: none;
        cursor: pointer;
        overflow-wrap: anywhere;
      }
      button:hover {
        background: var(--surface);
      }
      button[aria-current="true"] {
        background: var(--tint);
      }
      main {
        display: grid;
        grid-template-rows: auto auto 1fr;
        gap: 4px;
        padding: 32px;
      }
      iframe {
        width: 100%;
        height: calc(100% - 16px);
        margin-top: 16px;
        border: 1px solid var(--border);
        border-radius: 16px;
        background: #ffffff;
      }
      @media (max-width: 720px) {
        body {
          grid-template: 40vh 1fr / 1fr;
        }
        main {
          padding: 20px;
        }
      }
    </style>
  </head>
  <body>
    <nav>
      <h1>Inbox</h1>
      <p>Mail sent by Saltbush on this computer</p>
      <div id="list"></div>
    </nav>
    <main>
      <h2 id="subject">No mail yet</h2>
      <p id="addresses">Ask for a sign-in code in the app and it will appear here.</p>
      <iframe
        id="content"
        title="Message"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        hidden
      ></iframe>
    </main>
    <script type="module">
      const POLL_INTERVAL_MS = 1500;
      const list = document.getElementById("list");
      let newestId;

      function createTextElement(tagName, textContent) {
        return Object.assign(document.createElement(tagName), { textContent });
      }

      function showMessage(message, selectedButton) {
        for (const button of list.children) button.ariaCurrent = String(button === selectedButton);
        document.getElementById("subject").textContent = message.subject;
        document.getElementById("addresses").textContent =
          `From ${message.from} to ${message.to.join(", ")}`;
        const frame = document.getElementById("content");
        const body = message.html ?? createTextElement("pre", message.text).outerHTML;
        frame.srcdoc = `<base target="_blank">${body}`;
        frame.hidden = false;
      }

      function createListItem(message) {
        const time = new Date(message.receivedAt).toLocaleTimeString("en-AU", {
          timeStyle: "short",
        });
        const button = document.createElement("button");
        button.append(
          createTextElement("strong", message.subject),
          createTextElement("small", `${message.to.join(", ")} · ${time}`),
        );
        button.addEventListener("click", () => showMessage(message, button));
        return button;
      }

      async function refreshMessages() {
        const messages = await (await fetch(`/api/messages${location.search}`)).json();
        if (messages[0]?.id === newestId) return;
        newestId = messages[0]?.id;
        list.replaceChildren(...messages.map(createListItem));
        list.firstElementChild?.click();
      }

      setInterval(refreshMessages, POLL_INTERVAL_MS);
      await refreshMessages();
    </script>
  </body>
</html>
