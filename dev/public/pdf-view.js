// <pdf-view src="…"> fires "pageturn" and "unreadable". A double click or a pinch zooms it.

import { getDocument, GlobalWorkerOptions, PDFWorker, TextLayer } from './pdfjs/pdf.mjs';

const MAX_ZOOM = 4;

const styles = await new CSSStyleSheet().replace(await (await fetch('/pdf-view.css')).text());

GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.mjs';
// One worker serves every document, so that a saved report still opens offline.
const worker = new PDFWorker();

function div(className) {
  return Object.assign(document.createElement('div'), { className });
}

function shapeLike(page, sheet) {
  const { width, height } = page.getViewport({ scale: 1 });
  sheet.style.aspectRatio = `${width} / ${height}`;
}

/** The page as a picture `width` wide, and as invisible text to lay over it. */
async function layersOf(page, width) {
  const scale = width / page.getViewport({ scale: 1 }).width;
  const sharp = page.getViewport({ scale: scale * Math.max(2, devicePixelRatio) });
  const canvas = document.createElement('canvas');
  canvas.width = sharp.width;
  canvas.height = sharp.height;
  const text = div('text');
  text.style.setProperty('--total-scale-factor', scale);
  await Promise.all([
    page.render({ canvas, viewport: sharp }).promise,
    new TextLayer({
      textContentSource: page.streamTextContent(),
      container: text,
      viewport: page.getViewport({ scale }),
    }).render(),
  ]);
  return [canvas, text];
}

class PdfView extends HTMLElement {
  #scroller = div('scroller');
  #pages = div('pages');
  #resizes = new ResizeObserver(() => this.#update());
  /** The width at which each sheet near the screen is drawn. */
  #drawn = new Map();
  #zoom = 1;
  #page = 0;
  #loading;
  #pdf;

  constructor() {
    super();
    const root = this.attachShadow({ mode: 'open' });
    root.adoptedStyleSheets = [styles];
    root.append(this.#scroller);
    Object.assign(this.#scroller, { role: 'document', ariaLabel: 'PDF', tabIndex: 0 });
    this.#scroller.append(this.#pages);
    this.#scroller.addEventListener('scroll', () => this.#update());
    this.addEventListener('dblclick', event => this.#zoomTo(this.#zoom > 1 ? 1 : 2, event));
    // A trackpad's pinch arrives as the wheel with Ctrl held.
    this.addEventListener('wheel', event => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      this.#zoomTo(this.#zoom * Math.exp(-event.deltaY / 200), event);
    });
  }

  connectedCallback() {
    this.#open().catch(() => this.#tell('unreadable'));
  }

  disconnectedCallback() {
    this.#resizes.disconnect();
    // Destroying a document that is still loading throws inside the worker.
    Promise.allSettled([this.#loading.promise]).then(() => this.#loading.destroy());
  }

  async #open() {
    this.#loading = getDocument({
      url: this.getAttribute('src'),
      worker,
      standardFontDataUrl: '/pdfjs/standard_fonts/',
      wasmUrl: '/pdfjs/wasm/',
    });
    this.#pdf = await this.#loading.promise;
    const first = await this.#pdf.getPage(1);
    for (let number = 1; number <= this.#pdf.numPages; number++) {
      shapeLike(first, this.#pages.appendChild(div('page')));
    }
    this.#resizes.observe(this.#pages);
  }

  /** Draws the sheets within a screen of the view, frees the rest, and reports the page. */
  #update() {
    const { scrollTop, scrollHeight, clientHeight } = this.#scroller;
    // The reading line moves down the view as it scrolls, so the first and last pages get a turn.
    const progress = scrollTop / Math.max(1, scrollHeight - clientHeight);
    const readingLine = scrollTop + clientHeight * progress;
    let page = 1;
    for (const [index, sheet] of [...this.#pages.children].entries()) {
      if (sheet.offsetTop <= readingLine) page = index + 1;
      const top = sheet.offsetTop - scrollTop;
      if (top < 2 * clientHeight && top + sheet.offsetHeight > -clientHeight) {
        this.#draw(sheet, index + 1).catch(() => this.#tell('unreadable'));
      } else if (this.#drawn.delete(sheet)) {
        sheet.replaceChildren();
      }
    }
    if (page !== this.#page) this.#tell('pageturn', { page, pageCount: this.#pdf.numPages });
    this.#page = page;
  }

  async #draw(sheet, number) {
    const width = sheet.clientWidth;
    if (this.#drawn.get(sheet) === width) return;
    this.#drawn.set(sheet, width);
    const page = await this.#pdf.getPage(number);
    shapeLike(page, sheet);
    const layers = await layersOf(page, width);
    if (this.#drawn.get(sheet) === width) sheet.replaceChildren(...layers);
  }

  /** Zooms while keeping the point under the pointer where it is. */
  #zoomTo(wanted, { clientX, clientY }) {
    const zoom = Math.min(MAX_ZOOM, Math.max(1, wanted));
    const growth = zoom / this.#zoom;
    const { left, top } = this.getBoundingClientRect();
    const [x, y] = [clientX - left, clientY - top];
    const { scrollLeft, scrollTop } = this.#scroller;
    this.#zoom = zoom;
    this.#pages.style.setProperty('--zoom', zoom);
    this.#scroller.scrollTo((scrollLeft + x) * growth - x, (scrollTop + y) * growth - y);
  }

  #tell(type, detail) {
    if (this.isConnected) this.dispatchEvent(new CustomEvent(type, { detail }));
  }
}

customElements.define('pdf-view', PdfView);
