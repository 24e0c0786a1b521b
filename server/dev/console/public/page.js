/* global document, fetch, Option, setInterval */
const POLL_INTERVAL_MS = 2000;
const MAX_LIST_LENGTH = 60;
const FAULT_TEXT = 'Motor overload';

const findElement = (selector, parent = document) => parent.querySelector(selector);

async function sendRequest(method, path, body) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error((await response.json()).error);
  return response.status === 204 ? undefined : response.json();
}

async function reportErrors(run) {
  const banner = findElement('#error');
  try {
    await run();
    banner.hidden = true;
  } catch (error) {
    banner.textContent = `Request failed: ${error.message}`;
    banner.hidden = false;
  }
}

function setTexts(element, texts) {
  for (const [name, text] of Object.entries(texts)) {
    const target = findElement(`[data-text="${name}"]`, element);
    if (target.textContent !== text) target.textContent = text;
  }
}

/** Reuses the element of each key, so that polling keeps focus, selections and typed values. */
function renderList(container, items, { templateId, getKey, initialize, update }) {
  const existing = new Map([...container.children].map((child) => [child.dataset.key, child]));
  const elements = items.slice(0, MAX_LIST_LENGTH).map((item, index) => {
    const key = String(getKey(item, index));
    let element = existing.get(key);
    if (!element) {
      element = findElement(templateId).content.firstElementChild.cloneNode(true);
      element.dataset.key = key;
      initialize?.(element, item);
    }
    update(element, item);
    return element;
  });
  const isUnchanged =
    elements.length === existing.size &&
    elements.every((element, index) => element === container.children[index]);
  if (!isUnchanged) container.replaceChildren(...elements);
}

function initializeDeviceCard(card, { serial, metrics }) {
  const changeDevice = (changes) =>
    reportErrors(() => sendRequest('PATCH', `/devices/${serial}`, changes).then(refreshPage));
  const form = findElement('form', card);
  form.elements.metric.append(...metrics.map((metric) => new Option(metric)));
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    const { metric, value } = form.elements;
    changeDevice({ forcedReadings: { [metric.value]: value.valueAsNumber } });
  });
  form.addEventListener('reset', () =>
    changeDevice({ forcedReadings: Object.fromEntries(metrics.map((metric) => [metric, null])) }),
  );
  findElement('.switches', card).addEventListener('change', ({ target: { name, checked } }) =>
    changeDevice(name === 'fault' ? { fault: checked ? FAULT_TEXT : null } : { [name]: checked }),
  );
}

function updateDeviceCard(card, { name, zoneName, serial, kind, hasOutput, simulation }) {
  const readings = Object.entries(simulation.readings).map(
    ([metric, value]) =>
      `${metric} ${value}${metric in simulation.forcedReadings ? ' (forced)' : ''}`,
  );
  card.dataset.state = simulation.outputState;
  setTexts(card, {
    name: name ?? `Unclaimed ${kind}`,
    subtitle: zoneName ? `${zoneName} · ${serial}` : serial,
    state: hasOutput ? simulation.outputState : 'sensor',
    readings: readings.join(' · '),
  });
  for (const checkbox of card.querySelectorAll('[type="checkbox"]')) {
    checkbox.checked = Boolean(simulation[checkbox.name]);
  }
}

function renderMessages(containerId, messages) {
  renderList(findElement(containerId), messages, {
    templateId: '#message-template',
    getKey: (_message, index) => messages.length - index,
    update: setTexts,
  });
}

async function refreshPage() {
  const [devices, mail, pushMessages] = await Promise.all(
    ['/devices', '/mail', '/push-messages'].map((path) => sendRequest('GET', path)),
  );
  const query = findElement('#search').value.trim().toLowerCase();
  const matchingDevices = devices.filter(
    ({ name, zoneName, serial, simulation }) =>
      simulation && [name, zoneName, serial].join(' ').toLowerCase().includes(query),
  );
  renderList(findElement('#devices'), matchingDevices, {
    templateId: '#device-template',
    getKey: (device) => device.serial,
    initialize: initializeDeviceCard,
    update: updateDeviceCard,
  });
  renderList(
    findElement('#unclaimed'),
    devices.filter((device) => device.name === null),
    {
      templateId: '#label-template',
      getKey: (device) => device.serial,
      initialize: (label, { serial }) => (findElement('img', label).src = `/labels/${serial}`),
      update: (label, { serial, kind }) => setTexts(label, { serial, kind }),
    },
  );
  renderMessages(
    '#mail',
    mail.map(({ to, subject, text }) => ({ title: subject, recipient: to, body: text })),
  );
  renderMessages(
    '#push',
    pushMessages.map(({ token, title, body }) => ({ title, recipient: token, body })),
  );
}

findElement('#weather').addEventListener('submit', (event) => {
  event.preventDefault();
  const precipMm = event.target.elements.precipMm.valueAsNumber;
  const tempC = event.target.elements.tempC.valueAsNumber;
  reportErrors(async () => {
    await sendRequest('PUT', '/weather', { precipMm, tempC });
    findElement('#weather-result').value = `Every site now expects ${precipMm} mm and ${tempC} °C.`;
  });
});
findElement('#search').addEventListener('input', () => reportErrors(refreshPage));
setInterval(() => reportErrors(refreshPage), POLL_INTERVAL_MS);
await reportErrors(refreshPage);
