:root {
  color-scheme: dark;
  --background: #002b36;
  --surface: #073642;
  --tile: #134a58;
  --edge: #01222b;
  --border: #1d5563;
  --text: #fdf6e3;
  --text-secondary: #a9bcbc;
  --accent: #f0b92b;
  --on-accent: #1f1800;
  --critical: #ff9a94;
  --critical-surface: #4a2229;
  accent-color: var(--accent);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}
header {
  position: sticky;
  top: 0;
  padding: 14px 24px;
  background: var(--surface);
  border-bottom: 3px solid var(--accent);
}
h1 {
  font-size: 20px;
}
h1 span {
  color: var(--text-secondary);
  font-weight: 400;
}
h2 {
  margin-bottom: 12px;
  font-size: 17px;
}
h3 {
  flex: 1;
  font-size: 15px;
}
p,
label,
output,
figcaption,
[data-empty]:empty {
  color: var(--text-secondary);
  font-size: 13px;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
  padding: 12px;
}
main > section {
  flex: 3 1 620px;
}
aside {
  display: grid;
  flex: 1 1 340px;
  gap: 12px;
}
section {
  min-width: 0;
  padding: 16px;
  border-radius: 18px;
  background: var(--surface);
}
article {
  padding: 12px;
  border-radius: 13px;
  background: var(--tile);
  box-shadow: 0 4px var(--edge);
}
pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
input,
select,
button {
  min-width: 0;
  padding: 6px 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--background);
  color: var(--text);
  font: inherit;
}
input[type='number'],
#search {
  width: 100%;
}
button {
  flex: none;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
figure {
  text-align: center;
}
figure img {
  width: 100%;
  border-radius: 13px;
}
code {
  display: block;
  color: var(--text);
  font-size: 15px;
}
[data-empty]:empty::before {
  content: attr(data-empty);
}
#error {
  color: var(--critical);
}
#search {
  margin-bottom: 12px;
}
#weather {
  align-items: end;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.grid,
.labels,
.messages {
  display: grid;
  gap: 14px 12px;
}
.grid {
  grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
}
.labels:not(:empty) {
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
}
.messages {
  max-height: 420px;
  padding-bottom: 4px;
  overflow-y: auto;
}
.device form {
  font-size: 13px;
}
.device select {
  flex: none;
}
.readings {
  margin-top: 6px;
  color: var(--text);
}
.switches {
  margin: 10px 0;
  gap: 16px;
}
.badge {
  padding: 2px 10px;
  border-radius: 13px;
  background: var(--surface);
  font-size: 13px;
}
[data-state='on'] .badge {
  background: var(--accent);
  color: var(--on-accent);
}
[data-state='estopped'] .badge {
  background: var(--critical-surface);
  color: var(--critical);
}
