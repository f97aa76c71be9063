import { type ColorRole, PALETTES } from '@/constants/colors';
import type { NamedFile } from '@/ports/device';

import { downloadLink, element } from './dom';

const color = (role: ColorRole) => `light-dark(${PALETTES.light[role]}, ${PALETTES.dark[role]})`;

const STYLE = `
  .share-sheet {
    color-scheme: light dark; box-sizing: border-box; width: 100%; max-width: 480px;
    margin: auto auto 0; padding: 20px 16px 16px; border: 0; border-radius: 24px 24px 0 0;
    display: grid; gap: 12px; overflow-wrap: anywhere; font: 14px/1.4 system-ui, sans-serif;
    background: ${color('surface')}; color: ${color('ink')};
    &::backdrop { background: ${PALETTES.light.scrim}; opacity: 0.5; }
    h2, p { margin: 0; }
    h2 { font-size: 18px; }
    small { font-size: 12px; color: ${color('muted')}; }
    p, a { padding: 13px 16px; border-radius: 16px; }
    p { white-space: pre-wrap; background: ${color('neutral-fill')}; }
    a { font-weight: 700; background: ${color('tint')}; color: ${color('action')}; }
    form { display: flex; gap: 12px; margin: 4px 0 0; }
    button {
      flex: 1; height: 48px; border: 1px solid ${color('edge')}; border-radius: 16px;
      font: inherit; font-weight: 700; cursor: pointer; background: none; color: ${color('action')};
    }
    button[value] { border: 0; background: ${color('action')}; color: ${color('on-action')}; }
  }`;

interface Contents {
  title: string;
  hint: string;
  files: NamedFile[];
  text?: string;
}

/** Stands in for the system's sheet or another app, showing what it would be handed. */
export function showShareSheet({ title, hint, files, text }: Contents): Promise<boolean> {
  const sheet = element(
    'dialog',
    { className: 'share-sheet', role: 'dialog', ariaLabel: title },
    element('style', {}, STYLE),
    element('div', {}, element('h2', {}, title), element('small', {}, hint)),
    ...(text ? [element('p', {}, text)] : []),
    ...files.map(downloadLink),
    element(
      'form',
      { method: 'dialog' },
      element('button', {}, 'Cancel'),
      element('button', { value: 'done', autofocus: true }, 'Done')
    )
  );
  document.body.append(sheet);
  sheet.showModal();
  return new Promise<boolean>(resolve => {
    sheet.addEventListener('close', () => resolve(sheet.returnValue === 'done'));
  }).finally(() => sheet.remove());
}
