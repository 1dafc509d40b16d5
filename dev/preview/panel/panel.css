main {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 40px;
  padding: 0 24px;
  background: #1c2329;
  color: #f2f6f8;
  font: 13px 'Poppins-Regular', sans-serif;
}

.phone {
  flex: none;
  box-sizing: border-box;
  width: 410px;
  height: min(864px, 96vh);
  padding: 28px 10px;
  border-radius: 48px;
  background: #000;
  box-shadow: 0 0 0 2px #36424d;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 20px;
}

aside {
  box-sizing: border-box;
  width: 540px;
  height: 100%;
  padding: 24px 0;
  overflow-y: auto;
}

aside h1 {
  margin: 0;
  font: 22px 'Poppins-SemiBold', sans-serif;
}

aside h2 {
  margin: 20px 0 8px;
  color: #9baab6;
  font: 11px 'Poppins-SemiBold', sans-serif;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

aside button {
  margin: 0 6px 6px 0;
  padding: 6px 12px;
  border: 1px solid #36424d;
  border-radius: 999px;
  background: #131a20;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

aside button[aria-pressed='true'] {
  border-color: #35d99a;
  background: #35d99a;
  color: #04170f;
}

aside button.token {
  font: 12px 'JetBrainsMono-Regular', monospace;
}

.home-screen {
  display: flex;
  flex-wrap: wrap;
  gap: 14px;
  margin-top: 6px;
  padding: 14px;
  border-radius: 24px;
  background: linear-gradient(135deg, #1e5f4b, #26336b);
}

aside button.widget {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  text-align: left;
}

aside button.medium {
  width: 338px;
}
