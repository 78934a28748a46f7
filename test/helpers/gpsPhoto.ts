import sharp from 'sharp';

const ROTATE_90_CLOCKWISE = 6;
/** The EXIF tag that points to the GPS directory, in both byte orders. */
const GPS_DIRECTORY_TAGS = [Buffer.from([0x88, 0x25]), Buffer.from([0x25, 0x88])];

/** Writes a JPEG as a phone would: sideways pixels that display as 300 × 400, and a position. */
export async function writeGpsPhoto(path: string) {
  await sharp({ create: { width: 400, height: 300, channels: 3, background: 'tan' } })
    .withMetadata({ orientation: ROTATE_90_CLOCKWISE })
    .withExif({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '32/1 39/1 1512/100',
        GPSLongitudeRef: 'W',
        GPSLongitude: '79/1 56/1 2076/100',
      },
    })
    .jpeg()
    .toFile(path);
}

export async function hasGpsTags(jpegBytes: Buffer) {
  const { exif } = await sharp(jpegBytes).metadata();
  return GPS_DIRECTORY_TAGS.some(tag => exif?.includes(tag));
}
