body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 48px;
  margin: 24px;
  background: #d9d1c3;
  color: #211e1a;
  font: 14px/20px IBMPlexMono-Regular, monospace;
}

iframe {
  width: 390px;
  height: min(844px, calc(100vh - 68px));
  border: 10px solid #14100d;
  border-radius: 18px;
}

aside { width: 320px; }
h1 { font: 18px/22px IBMPlexMono-SemiBold, monospace; }
h2 { margin: 24px 0 8px; font: 13px/16px IBMPlexMono-SemiBold, monospace; text-transform: uppercase; }
label { display: flex; align-items: center; gap: 8px; min-height: 30px; }
input { accent-color: #bf330e; }
select, button { padding: 4px 8px; border: 1px solid #8f877b; background: #fffdf9; color: inherit; font: inherit; }
button { margin-top: 8px; }
dd { margin: 0 0 8px; color: #57514a; }
