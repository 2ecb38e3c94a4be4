const toPicked = (fileList) => [...fileList].map((file) => ({ source: file, fileName: file.name, mimeType: file.type, madeAt: file.lastModified }));

function choose(attributes) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  Object.entries(attributes).forEach(([name, value]) => input.setAttribute(name, value));
  // Safari drops the choice of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = () => {
      resolve({ files: toPicked(input.files) });
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

// A browser asks for and explains camera access itself, so nothing here is ever denied.
export const takePhoto = () => choose({ accept: 'image/*', capture: 'environment' });
export const pickFromLibrary = () => choose({ accept: 'image/*,video/*,.heic,.heif', multiple: '' });
export const pickFiles = () => choose({ multiple: '' });
export const openAppSettings = () => {};

/** Hears files that are dropped on the window or pasted into it. Returns a function that stops. */
export function watchIncomingFiles({ onFiles, onDragging }) {
  const controller = new AbortController();
  // Every element that the pointer crosses sends its own enter and leave.
  let depth = 0;
  const setDepth = (value) => {
    depth = Math.max(0, value);
    onDragging(depth > 0);
  };

  function on(type, handle) {
    const listener = (event) => {
      const transfer = event.dataTransfer ?? event.clipboardData;
      if (!transfer?.types.includes('Files')) return;
      if (type === 'paste' && event.target.closest?.('input, textarea')) return;
      event.preventDefault();
      handle(transfer);
    };
    window.addEventListener(type, listener, { signal: controller.signal });
  }

  on('dragenter', () => setDepth(depth + 1));
  on('dragleave', () => setDepth(depth - 1));
  on('dragover', (transfer) => (transfer.dropEffect = 'copy'));
  on('paste', ({ files }) => onFiles(toPicked(files)));
  on('drop', ({ files }) => {
    setDepth(0);
    onFiles(toPicked(files));
  });

  return () => {
    controller.abort();
    setDepth(0);
  };
}
