import fc from 'fast-check';

import { boxAround } from '@/functions/pdf/geometry';
import { inkBox } from '@/functions/pdf/ink';

const [width, height] = [12, 9];
const dot = fc
  .record({ x: fc.nat(width - 1), y: fc.nat(height - 1) })
  .map(corner => ({ ...corner, width: 1, height: 1 }));

test('the ink box is the smallest that holds every dot', () =>
  fc.assert(
    fc.property(fc.array(dot, { maxLength: 5 }), dots => {
      const pixels = new Uint8Array(width * height).fill(255);
      for (const { x, y } of dots) pixels[y * width + x] = 200;
      expect(inkBox({ pixels, width, height })).toEqual(dots.reduce(boxAround, dots[0]));
    })
  ));
