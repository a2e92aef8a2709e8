:root {
  color-scheme: light dark;
  --background: #e9eaed;
  --surface: #fff;
  --text: #2b2e33;
  --secondary-text: #5f6670;
  --link: #2f5fd0;
  --code-background: #f0f1f3;
  --navbar-height: 44px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #17191c;
    --surface: #24272b;
    --text: #e6e7e9;
    --secondary-text: #a0a7b0;
    --link: #8fb0ff;
    --code-background: #33373d;
  }
}

html {
  scroll-padding: calc(var(--navbar-height) + 8px) 0 8px;
  -webkit-text-size-adjust: 100%;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 16px/28px system-ui, sans-serif;
}

a {
  color: var(--link);
  text-decoration: none;
}

#app {
  max-width: 860px;
  margin: 0 auto;
  padding: 0 8px 24px;
}

.navbar {
  position: sticky;
  top: 0;
  z-index: 3;
  display: flex;
  background: var(--surface);
  box-shadow: 0 1px 2px #0003;
}

.navbar a,
.page-menu > * {
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--link);
  font: inherit;
  line-height: var(--navbar-height);
  cursor: pointer;
}

.navbar .project-home {
  margin-right: auto;
  color: var(--text);
  font-weight: bold;
}

.page-menu {
  display: flex;
  justify-content: space-between;
  font-size: 14px;
}

.page,
.panel {
  padding: 16px;
  border-radius: 4px;
  background: var(--surface);
}

.page.not-persistent {
  opacity: 0.75;
}

.panel {
  margin-top: 16px;
}

.panel h1 {
  margin: 0 0 16px;
  font-size: 22px;
}

.panel .button {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-top: 12px;
  padding: 10px;
  border: 0;
  border-radius: 4px;
  background: var(--link);
  color: var(--surface);
  font: inherit;
  text-align: center;
}

.page-list input {
  box-sizing: border-box;
  width: 100%;
  margin-top: 12px;
  padding: 8px 12px;
  border: 0;
  border-radius: 4px;
  background: var(--surface);
  font: inherit;
}

.page-list .grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
  gap: 8px;
  margin: 12px 0;
  padding: 0;
  list-style: none;
}

.page-list-item a {
  display: block;
  height: 128px;
  overflow: hidden;
  border: 12px solid var(--surface);
  border-radius: 4px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

.page-list-item .title {
  color: var(--text);
  font-weight: bold;
}

.page-list-item .description {
  color: var(--secondary-text);
  font-size: 13px;
  line-height: 20px;
  white-space: pre-line;
}
