import sharp from 'sharp';

/** Returns what the phone's picker gives for an image file. Rejects for any other file. */
export async function createLogoSource(bytes) {
  const { autoOrient } = await sharp(bytes).metadata();
  return {
    ...autoOrient,
    async encodePng(size) {
      const png = await sharp(bytes)
        .autoOrient()
        .resize({ ...size, fit: 'fill' })
        .png()
        .toBuffer();
      return `data:image/png;base64,${png.toString('base64')}`;
    },
  };
}
