.editor {
  position: relative;
}

.pointer-event {
  min-height: 50vh;
  cursor: text;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

.line {
  /* Unchanged lines then reuse their paint, which matters on long pages. */
  contain: content;
  overflow-wrap: anywhere;
  white-space: break-spaces;
}

.line-title {
  padding-bottom: 16px;
  font-size: 24px;
  line-height: 36px;
}

.line .text {
  display: block;
}

.line .indent-mark {
  float: left;
  max-width: 75%;
  overflow: hidden;
  white-space: pre;
}

.line .indent-mark .char-index {
  display: inline-block;
  width: 1.5em;
  height: 28px;
  overflow: hidden;
  vertical-align: top;
}

.line .text:not(.code-block, .table-block) .indent-mark .char-index:last-child {
  background: radial-gradient(circle, var(--text) 2.5px, transparent 3px);
}

.line .indent {
  display: flow-root;
}

.line code,
.line .code-block,
.line .table-block,
.line .quote {
  background: var(--code-background);
}

.line code,
.line .code-block {
  font-family: ui-monospace, monospace;
  font-size: 14px;
}

.line .formula {
  font-family: serif;
  font-style: italic;
}

.line a.link {
  text-decoration: underline;
}

.line img.icon {
  width: 1.2em;
  height: 1.2em;
  vertical-align: text-bottom;
}

.line img.image {
  display: inline-block;
  min-width: 48px;
  max-width: 100%;
  min-height: 48px;
  max-height: 300px;
  vertical-align: bottom;
}

.compute-line {
  position: absolute;
  visibility: hidden;
}

.cursor,
.selection,
.text-input {
  position: absolute;
  pointer-events: none;
}

.cursor {
  width: 2px;
  background: var(--link);
}

.selection {
  background: #4c8dff4d;
}

.text-input {
  width: 1px;
  overflow: hidden;
  padding: 0;
  border: 0;
  outline: 0;
  background: var(--surface);
  color: inherit;
  font: inherit;
  line-height: normal;
  opacity: 0;
  resize: none;
}

.text-input.composing {
  right: 0;
  width: -webkit-fill-available;
  opacity: 1;
}

.popup-menu {
  position: absolute;
  left: 0;
  z-index: 2;
  max-width: 100%;
  overflow-x: auto;
  border-radius: 4px;
  background: #111;
  color: #eee;
  white-space: nowrap;
}

.popup-menu .button {
  display: inline-block;
  padding: 8px 12px;
  cursor: pointer;
}
