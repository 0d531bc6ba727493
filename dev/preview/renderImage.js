const MAX_IMAGE_SIZE = 1600;

async function loadImage(url) {
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
}

/** Stacks layerUrls into a base64 JPEG, downscaled as the phone's picker does. */
export async function renderJpeg(layerUrls) {
  const layers = await Promise.all(layerUrls.map(loadImage));
  const [{ width, height }] = layers;
  const scale = Math.min(1, MAX_IMAGE_SIZE / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = width * scale;
  canvas.height = height * scale;
  const context = canvas.getContext('2d');
  layers.forEach(layer =>
    context.drawImage(layer, 0, 0, canvas.width, canvas.height),
  );
  return canvas.toDataURL('image/jpeg', 0.8).split(',')[1];
}

/** imageName is the base name of a drawing in photos/. */
export function renderSamplePhoto(imageName = 'compressor') {
  return renderJpeg(
    ['workshop', imageName].map(
      name => new URL(`./photos/${name}.svg`, import.meta.url).href,
    ),
  );
}
