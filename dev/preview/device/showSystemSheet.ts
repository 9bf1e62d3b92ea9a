import './systemSheet.css';

interface SystemSheet {
  title: string;
  text: string;
  download?: { uri: string; fileName: string };
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Stands in for a screen of the operating system. Resolves to false when it is dismissed with Escape. */
export function showSystemSheet({
  title,
  text,
  download,
}: SystemSheet): Promise<boolean> {
  const dialog = createElement('dialog', {
    className: 'system-sheet',
    ariaLabel: title,
  });
  dialog.append(
    createElement('h2', { textContent: title }),
    createElement('p', { textContent: text }),
  );
  if (download) {
    dialog.append(
      createElement('a', {
        textContent: 'Save to Files',
        href: download.uri,
        download: download.fileName,
      }),
    );
  }
  dialog.append(
    createElement('button', {
      textContent: 'Done',
      onclick: () => dialog.close('done'),
    }),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'done');
    });
  });
}
