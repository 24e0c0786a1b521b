<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Steading dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <h1>Steading <span>dev console</span></h1>
      <p id="error" role="alert" hidden></p>
    </header>
    <main>
      <section>
        <h2>Simulated devices</h2>
        <input
          id="search"
          type="search"
          placeholder="Search by name, zone or serial"
          aria-label="Search devices"
        />
        <div id="devices" class="grid" data-empty="No simulated device matches."></div>
      </section>
      <aside>
        <section>
          <h2>Mail</h2>
          <div
            id="mail"
            class="messages"
            data-empty="Sign-in codes, invites and alerts arrive here."
          ></div>
        </section>
        <section>
          <h2>Ready to add</h2>
          <div id="unclaimed" class="labels" data-empty="Every serial is claimed."></div>
        </section>
        <section>
          <h2>Forecast</h2>
          <form id="weather" class="row">
            <label
              >Rain in 2 h (mm)
              <input name="precipMm" type="number" min="0" step="any" value="8" required
            /></label>
            <label
              >Temperature (°C) <input name="tempC" type="number" step="any" value="15" required
            /></label>
            <button>Set</button>
          </form>
          <output id="weather-result"></output>
        </section>
        <section>
          <h2>Push messages</h2>
          <div id="push" class="messages" data-empty="Nothing has been pushed yet."></div>
        </section>
      </aside>
    </main>

    <template id="device-template">
      <article class="device">
        <div class="row">
          <h3 data-text="name"></h3>
          <span class="badge" data-text="state"></span>
        </div>
        <p data-text="subtitle"></p>
        <p class="readings" data-text="readings"></p>
        <div class="row switches">
          <label><input type="checkbox" name="isSilent" /> Silent</label>
          <label><input type="checkbox" name="isIgnoringCommands" /> No acks</label>
          <label><input type="checkbox" name="fault" /> Fault</label>
        </div>
        <form class="row">
          <select name="metric" aria-label="Metric"></select>
          <input
            name="value"
            type="number"
            step="any"
            placeholder="Value"
            aria-label="Forced value"
            required
          />
          <button>Force</button>
          <button type="reset">Release</button>
        </form>
      </article>
    </template>
    <template id="label-template">
      <figure>
        <img alt="" />
        <figcaption><code data-text="serial"></code><span data-text="kind"></span></figcaption>
      </figure>
    </template>
    <template id="message-template">
      <article>
        <h3 data-text="title"></h3>
        <p data-text="recipient"></p>
        <pre data-text="body"></pre>
      </article>
    </template>
  </body>
</html>
