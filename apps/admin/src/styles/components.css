.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.flexible {
  flex: 1 1 auto;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(220px, 100%), 1fr));
  gap: 12px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.card .card {
  border-radius: 12px;
  background: var(--page);
}
.sign-in {
  width: 100%;
  max-width: 400px;
  margin: 8vh auto 0;
  padding: 24px;
}
.brand {
  color: var(--accent);
  font-size: 17px;
}
.secondary {
  color: var(--secondary);
}
.small {
  font-size: 13px;
}
.user-text {
  white-space: pre-wrap;
}
.accent {
  color: var(--accent);
}
.success {
  color: var(--success);
}
.warning {
  color: var(--warning);
}
.error {
  color: var(--error);
}
.tag,
.notice {
  background: color-mix(in srgb, currentColor 10%, transparent);
}
.tag {
  padding: 2px 8px;
  border-radius: 4px;
  font-size: 13px;
}
.notice {
  padding: 12px;
  border-radius: 12px;
}
button.primary {
  background: var(--accent);
  color: var(--page);
}
button.plain {
  background: none;
  color: var(--accent);
}
nav {
  display: flex;
  flex-wrap: wrap;
  padding: 2px;
  border-radius: 10px;
  background: var(--control);
}
nav a {
  flex: 1 1 auto;
  padding: 12px;
  border-radius: 8px;
  color: var(--secondary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
nav a[aria-current='page'] {
  background: var(--page);
  color: var(--text);
}
.page-heading {
  min-height: 44px;
  margin-top: 12px;
}
.photo {
  max-width: 100%;
  max-height: 240px;
  border-radius: 12px;
  vertical-align: top;
}
.empty-state {
  display: grid;
  gap: 8px;
  padding: 64px 16px;
  text-align: center;
}
.skeleton {
  height: 160px;
  border-radius: 16px;
  background: var(--control);
  opacity: 0.5;
}
.figures {
  max-width: 480px;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}
.figures :is(th, td) {
  padding: 4px 0 4px 12px;
  border-bottom: 1px solid var(--border);
  font-weight: 400;
  text-align: end;
  overflow-wrap: normal;
}
.figures thead th {
  font-size: 13px;
  font-weight: 600;
}
.figures th:first-child {
  padding-left: 0;
  text-align: start;
}
