import type { NamedFile } from '@/ports/device';

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

export const downloadLink = (file: NamedFile): HTMLAnchorElement =>
  element('a', { href: file.uri, download: file.name }, file.name);
