import type { LocalFile } from '@/ports/device';

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

export const downloadLink = (file: LocalFile): HTMLAnchorElement =>
  element('a', { href: file.uri, download: file.name }, file.name);
