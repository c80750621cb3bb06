import type {
  ApiKeyStorage,
  Clipboard,
  Connectivity,
  DocumentPicker,
  Links,
  Sharing,
} from '../../src/types/device.types';

/** Opens the browser's file dialog. Resolves with no files when it is cancelled. */
export function chooseFiles(acceptedTypes: string): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple: true,
      accept: acceptedTypes,
    });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function showText(text: string): void {
  const dialog = document.querySelector<HTMLDialogElement>('#share-dialog');
  dialog?.querySelector('pre')?.replaceChildren(text);
  dialog?.showModal();
}

export const sharing: Sharing = {
  shareText: (text) => {
    showText(text);
    return Promise.resolve('shared');
  },
  shareFile: ({ fileName, mimeType, text }) => {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return Promise.resolve('shared');
  },
};

export const documentPicker: DocumentPicker = {
  pickDocuments: async () =>
    (await chooseFiles('')).map((file) => ({
      fileName: file.name,
      byteCount: file.size,
      readText: () => file.text(),
    })),
};

/** Names the destination instead of opening it, because the sample listings do not exist. */
export const links: Links = {
  openUrl: (url) => Promise.resolve(showText(`A phone would open ${url}`)),
  openSystemSettings: () => Promise.resolve(showText('A phone would open the system settings.')),
};

/** Each read gives the next of `texts`, as if the user had copied another listing. */
export function createClipboard(texts: readonly string[]): Clipboard {
  let readCount = 0;
  return { readText: () => Promise.resolve(texts[readCount++ % texts.length] ?? '') };
}

export function createConnectivity(isOnline: () => boolean): Connectivity {
  return {
    subscribe: (listener) => {
      const controller = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, () => listener(isOnline()), { signal: controller.signal });
      }
      listener(isOnline());
      return () => controller.abort();
    },
  };
}

export function createApiKeyStorage(initialKey: string | null): ApiKeyStorage {
  let storedKey = initialKey;
  function storeKey(apiKey: string | null): Promise<void> {
    storedKey = apiKey;
    return Promise.resolve();
  }
  return { readKey: () => Promise.resolve(storedKey), saveKey: storeKey, deleteKey: () => storeKey(null) };
}
