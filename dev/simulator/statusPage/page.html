<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>TiltPad simulator</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      body {
        max-width: 56rem;
        margin: 1.5rem auto;
        padding: 0 1rem;
      }
      h1 {
        margin: 0;
        font-size: 1.5rem;
      }
      h2 {
        margin: 1rem 0 0.5rem;
        font-size: 1.125rem;
      }
      p {
        margin: 0;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(20rem, 1fr));
        gap: 0 2rem;
      }
      dl,
      form {
        display: grid;
        grid-template-columns: 8rem 1fr;
        gap: 0.25rem 1rem;
        margin: 0;
      }
      form {
        align-items: center;
        row-gap: 0.5rem;
      }
      form .wide {
        grid-column: 2;
      }
      dd {
        margin: 0;
        font-variant-numeric: tabular-nums;
        overflow-wrap: anywhere;
      }
      button,
      input,
      select {
        font: inherit;
      }
      pre {
        margin: 0;
        font-size: 0.875rem;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <h1>TiltPad simulator</h1>
    <p id="description" role="status"></p>
    <main>
      <section>
        <h2>Robot</h2>
        <dl id="rows"></dl>
      </section>
      <section>
        <h2>Faults</h2>
        <form>
          <label for="faultType">Command fault</label>
          <select id="faultType">
            <option value="none">None</option>
            <option value="delay">Delay</option>
            <option value="drop">Drop</option>
            <option value="refuse">Refuse</option>
            <option value="malformed">Malformed reply</option>
          </select>
          <label for="faultTarget">Applies to</label>
          <select id="faultTarget"></select>
          <label for="delayMs">Delay in ms</label>
          <input id="delayMs" type="number" min="0" max="60000" required />
          <label for="linkCut">Link</label>
          <select id="linkCut">
            <option value="none">Up</option>
            <option value="both">Cut in both directions</option>
            <option value="downlink">Cut from robot to phone</option>
          </select>
          <button id="closeConnections" class="wide" type="button">Close all connections</button>
          <label for="batteryPercent">Battery level</label>
          <input id="batteryPercent" type="range" min="0" max="100" />
          <label class="wide"><input id="hasBattery" type="checkbox" /> Reports its battery</label>
          <label class="wide"><input id="hasObstacle" type="checkbox" /> Obstacle</label>
          <label class="wide"
            ><input id="isChargingFlapOpen" type="checkbox" /> Charging flap open</label
          >
          <label class="wide"
            ><input id="hasVisitor" type="checkbox" /> Visitor to track (Pepper)</label
          >
          <label class="wide"><input id="isHipHot" type="checkbox" /> Hot hip (Pepper)</label>
          <label class="wide"
            ><input id="isInSafeguard" type="checkbox" /> Safeguard (Pepper)</label
          >
          <label class="wide"
            ><input id="isWakeUpForbidden" type="checkbox" /> Wake-up forbidden (Pepper)</label
          >
        </form>
      </section>
    </main>
    <h2>Recent commands</h2>
    <pre id="commands"></pre>

    <script type="module">
      const POLL_INTERVAL_MS = 200;

      const form = document.querySelector('form');
      const fields = [...form.querySelectorAll('input, select')];
      let hasLoadedControls = false;

      function getValueProperty(field) {
        if (field.type === 'checkbox') return 'checked';
        return field.tagName === 'INPUT' ? 'valueAsNumber' : 'value';
      }

      function createTextElement(tagName, textContent) {
        return Object.assign(document.createElement(tagName), { textContent });
      }

      function setText(id, text) {
        const element = document.getElementById(id);
        // Writing unchanged text would clear the selection.
        if (element.textContent !== text) element.textContent = text;
      }

      async function sendRequest(method, path, value) {
        const response = await fetch(path, { method, body: JSON.stringify(value) });
        const result = await response.json();
        if (!response.ok) throw new Error(result.error);
        return result;
      }

      function showError(error) {
        setText('description', `The simulator does not answer: ${error.message}`);
        // A restarted simulator has no faults.
        hasLoadedControls = false;
      }

      async function loadControls() {
        const { controls, faultTargets } = await sendRequest('GET', '/controls');
        form.elements.faultTarget.replaceChildren(...faultTargets.map((name) => new Option(name)));
        for (const field of fields) field[getValueProperty(field)] = controls[field.id];
        hasLoadedControls = true;
      }

      function saveControls() {
        if (!form.reportValidity()) return;
        const entries = fields.map((field) => [field.id, field[getValueProperty(field)]]);
        sendRequest('PUT', '/controls', Object.fromEntries(entries)).catch(showError);
      }

      async function refreshPage() {
        if (!hasLoadedControls) await loadControls();
        const { description, rows, commandLines } = await sendRequest('GET', '/snapshot');
        const cells = Object.entries(rows).flatMap(([label, text]) => [
          createTextElement('dt', label),
          createTextElement('dd', text),
        ]);
        document.getElementById('rows').replaceChildren(...cells);
        setText('description', description);
        setText('commands', commandLines.join('\n') || 'None yet. Heartbeats are not listed.');
      }

      async function pollSimulator() {
        await refreshPage().catch(showError);
        setTimeout(pollSimulator, POLL_INTERVAL_MS);
      }

      form.addEventListener('change', saveControls);
      form.addEventListener('submit', (event) => event.preventDefault());
      form.elements.closeConnections.addEventListener('click', () => {
        sendRequest('DELETE', '/connections').catch(showError);
      });
      pollSimulator();
    </script>
  </body>
</html>
