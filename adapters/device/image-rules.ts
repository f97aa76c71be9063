interface Size {
  width: number;
  height: number;
}

export function fitWithin({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const renamedFor = (format: 'jpeg' | 'png', name: string): string =>
  `${name.replace(/\.[a-z]{3,4}$/i, '')}.${format === 'jpeg' ? 'jpg' : 'png'}`;
