/* Lays out as a phone's view does. */
.box {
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

/* Inside text. */
div[dir="auto"] .box {
  display: inline-flex;
}
