:root {
  color-scheme: light dark;
  --background: light-dark(#e6ebf2, #05080c);
  --surface: light-dark(#ffffff, #161e29);
  --border: light-dark(#d5dde8, #263242);
  --text: light-dark(#0f172a, #f1f5f9);
  --text-muted: light-dark(#475569, #94a3b8);
  --primary: light-dark(#1560d4, #2ee6a6);
  --on-primary: light-dark(#ffffff, #04241a);
}

* {
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: 13px/18px Inter-Regular, sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 24px;
}

.phone {
  flex: none;
  border: 8px solid light-dark(#0f172a, #2e3c50);
  box-shadow: 0 24px 60px rgb(15 23 42 / 22%);
}

.phone.regular {
  width: 390px;
  height: clamp(700px, 100vh - 64px, 844px);
  border-radius: 52px;
}

.phone.small {
  width: 360px;
  height: 640px;
  border-radius: 24px;
}

aside {
  display: grid;
  flex: 0 1 640px;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 16px;
}

header {
  grid-column: 1 / -1;
}

.column,
section {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

section {
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

h1 {
  font: 22px/32px Inter-Bold, sans-serif;
}

h2 {
  font: 15px/20px Inter-SemiBold, sans-serif;
}

h3 {
  font: 13px/18px Inter-Medium, sans-serif;
}

h3.code {
  font: 20px/26px Inter-SemiBold, sans-serif;
  font-variant-numeric: tabular-nums;
  letter-spacing: 2px;
}

p,
legend {
  color: var(--text-muted);
}

article,
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

article p {
  max-height: 36px;
  overflow: hidden;
  overflow-wrap: anywhere;
}

label span {
  text-transform: capitalize;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 6px;
}

a,
button,
select {
  padding: 6px 12px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: inherit;
  font: 13px/18px Inter-Medium, sans-serif;
  text-decoration: none;
  cursor: pointer;
}

button[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
