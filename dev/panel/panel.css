body {
  margin: 0;
  background: #dde3ec;
  color: #0f172a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 24px;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 104px);
  border: solid #0f172a;
  /* A radius no larger than the top border leaves the screen square, with no antialiased fringe. */
  border-width: 28px 12px;
  border-radius: 28px;
  background: #0f172a;
}

aside {
  display: flex;
  flex-direction: column;
  gap: 6px;
  width: 340px;
}

h1,
h2,
p {
  margin: 0;
}

h2 {
  margin-top: 14px;
  font-size: 14px;
}

button {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  padding: 9px 12px;
  border: 1px solid #cbd5e1;
  border-radius: 10px;
  background: white;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

small {
  color: #475569;
}
