import { A4, block, imageOf } from '@/test/support/pdfs';

// Each part has a colour of its own, by which a test finds it on the page. Reports are red.
export const RED = '#ff0000';
export const HEADER = '#0000ff';
export const LOGO = '#ffff00';
export const FOOTER = '#00ff00';
export const SIDE = '#00ffff';
export const WATERMARK = '#dcf0dc';

/** A header 100 tall, with a square logo near its top left. */
export const header = block(0, 0, 595, 100, HEADER) + block(20, 10, 60, 60, LOGO);
export const footer = block(0, 792, 595, 50, FOOTER);
export const sideBand = block(0, 100, 40, 692, SIDE);
export const watermark = block(200, 340, 200, 200, WATERMARK);
export const paper = (colour: string) => block(0, 0, ...A4, colour);

export const banner = () => imageOf([595, 100], header).png().toBuffer();
export const fullPage = (shapes = paper('white') + header + footer) =>
  imageOf(A4, shapes).png().toBuffer();
