:host {
  position: relative;
  display: block;
  flex: 1;
  min-height: 0;
}

.scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  scrollbar-width: none;
}

.pages {
  display: grid;
  gap: 12px;
  box-sizing: border-box;
  width: calc(100% * var(--zoom, 1));
  padding: 16px;
}

.page {
  position: relative;
  background: white;
  box-shadow: 0 1px 6px rgb(0 0 0 / 18%);
}

canvas,
.text {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* The variables are those that pdfjs sets on its text layer. */
.text {
  overflow: clip;
  line-height: 1;
  --scale-round-x: 1px;
  --scale-round-y: 1px;
}

.text :is(span, br) {
  position: absolute;
  color: transparent;
  white-space: pre;
  font-size: calc(var(--total-scale-factor) * var(--font-height));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1));
  transform-origin: 0 0;
}
