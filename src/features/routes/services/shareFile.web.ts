import type { ShareFile } from '../types';

const TIME_TO_START_MS = 10_000;

export const shareFile: ShareFile = async ({ name, text, mimeType }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START_MS);
};
