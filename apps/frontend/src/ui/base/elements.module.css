/* `:where` has no weight, so any style overrides what is set through it. */

/* Lays out as a phone's view does. */
:where(.box) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  border: 0 solid;
}

/* Its role may make it a heading or a button, which a browser has its own look for. */
:where(.text, .span) {
  display: inline;
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
  color: inherit;
  font: inherit;
  text-align: inherit;
  white-space: inherit;
}

:where(.text) {
  position: relative;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.text div {
  display: inline-flex;
}

:where(.oneLine, .someLines) {
  max-width: 100%;
  text-overflow: ellipsis;
}

:where(.oneLine) {
  overflow: hidden;
  white-space: nowrap;
  overflow-wrap: normal;
}

:where(.someLines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: clip;
}
