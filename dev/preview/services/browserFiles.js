import { renderJpeg } from '../renderImage';

function chooseImageFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Resolves to the chosen file as a base64 JPEG, or to null on a cancel. */
export async function readImageFile() {
  const file = await chooseImageFile();
  if (!file) {
    return null;
  }
  const url = URL.createObjectURL(file);
  return renderJpeg([url]).finally(() => URL.revokeObjectURL(url));
}

/** Resolves to the base64 PDF that pdfPlugin.mjs prints from html. */
export async function fetchPdf(html) {
  const response = await fetch('/__pdf', { method: 'POST', body: html });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`POST /__pdf returned ${response.status}: ${body}`);
  }
  return body;
}

export function downloadPdf(fileName, base64) {
  const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([bytes], { type: 'application/pdf' }),
  );
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
