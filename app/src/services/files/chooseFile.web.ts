import type {ChosenFile} from './types';

const chosen = (file: File): ChosenFile => ({
  size: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
  release: async () => undefined,
});

export function chooseFile(): Promise<ChosenFile | null> {
  // Safari tells of the choice only while the input is in the page.
  const input = document.body.appendChild(Object.assign(document.createElement('input'), {type: 'file', hidden: true}));
  return new Promise<ChosenFile | null>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ? chosen(input.files[0]) : null);
    input.click();
  }).finally(() => input.remove());
}
