function chooseFiles({ isMultiple }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: isMultiple,
    });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function readImage(file) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve({ base64: reader.result.split(',')[1] }));
    reader.readAsDataURL(file);
  });
}

/** Sends files as they are, so the server's refusals can be tried. */
export const imagePicker = {
  async pickImages({ maxCount }) {
    const files = await chooseFiles({ isMultiple: maxCount > 1 });
    return Promise.all(files.slice(0, maxCount).map(readImage));
  },
};
