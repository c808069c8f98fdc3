import { range } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { linkSync } from 'node:fs';
import sharp from 'sharp';
import { MIN_SHARPNESS, PHOTO_SCALE, requestsFor } from '../../domain/photos';
import { memoryPhone } from '../support/memoryPhone';
import { realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';
import { blurryIn, clustersIn, launchAndAnalyse, picture, WHATSAPP } from './support';

/** A different heap of discs for each seed. */
function scene(seed) {
  const discs = range(300).map((at) => {
    const [x, y, ...colour] = createHash('md5').update(`${seed} ${at}`).digest().subarray(0, 5);
    return `<circle cx="${x * 6.3}" cy="${y * 4.7}" r="${20 + 4000 / (at + 12)}" fill="rgb(${colour})"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">${discs.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

async function phoneWith(pictures) {
  const phone = realPhone();
  phone.files = [];
  for (const [path, image] of Object.entries(pictures)) {
    phone.files.push(phone.write(path, { content: (await image.toBuffer?.()) ?? image }));
  }
  return phone;
}

let photo;
beforeAll(async () => {
  photo = await scene(1);
});

test('resized and recompressed JPEGs are similar, the sharpest is the keeper, and a blurred one is only blurry', async () => {
  const phone = await phoneWith({
    'crisp.jpg': sharp(photo).sharpen({ sigma: 4 }),
    'photo.jpg': photo,
    'resized.JPG': sharp(photo).resize(640),
    'recompressed.jpg': sharp(photo).jpeg({ quality: 25, progressive: true }),
    'grey.png': sharp(photo)
      .resize(500)
      .recomb(Array(3).fill([0.299, 0.587, 0.114]))
      .extractChannel(0)
      .png(),
    'blurred.jpg': sharp(photo).blur(14),
    'other.jpg': await scene(2),
    'Screenshots/a.jpg': sharp(photo).resize(700),
    'Screenshot_1.jpg': sharp(photo).resize(710),
    '.thumbnails/a.jpg': sharp(photo).resize(720),
  });
  linkSync(phone.at('other.jpg'), phone.at('hard link.jpg'));
  const app = await launchAndAnalyse(phone);
  const clusters = (await clustersIn(phone, app)).map(([keeper, ...others]) => [
    keeper,
    others.sort(),
  ]);
  expect(clusters).toEqual([
    ['crisp.jpg', ['grey.png', 'photo.jpg', 'recompressed.jpg', 'resized.JPG']],
  ]);
  expect(await blurryIn(phone, app)).toEqual(['blurred.jpg']);
});

test('a full-resolution photo is the keeper, not its sharpened small export', async () => {
  const phone = await phoneWith({
    'export.jpg': sharp(photo).resize(480).sharpen(),
    'full.jpg': photo,
  });
  expect(await clustersIn(phone, await launchAndAnalyse(phone))).toEqual([
    ['full.jpg', 'export.jpg'],
  ]);
});

test('a camera photo is not suggested when its keeper is in a messenger directory', async () => {
  const phone = memoryPhone();
  phone.write(`${WHATSAPP}/a.jpg`, { picture: picture('0f0f0f0f0f0f0f0f', 300) });
  phone.write('DCIM/a.jpg', { picture: picture('0f0f0f0f0f0f0f0f', 200) });
  const app = await launchAndAnalyse(phone);
  expect(await app.photos.all('similar')).toMatchObject([
    { spared: 'sharpest' },
    { spared: 'moreSecure' },
  ]);
});

test.each(['black', 'white'])(
  '%s lines on a transparent background are not blurry',
  async (colour) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <path d="M50 500L250 100L450 500L750 100" fill="none" stroke="${colour}" stroke-width="12"/></svg>`;
    const phone = await phoneWith({ 'signature.png': sharp(Buffer.from(svg)).png() });
    const [{ sharpness }] = await phone.device.storage.measurePhotos(phone.files, PHOTO_SCALE);
    expect(sharpness).toBeGreaterThan(MIN_SHARPNESS);
  },
);

test.each(range(1, 9))('EXIF orientation %i is applied', async (orientation) => {
  const tagged = await sharp(photo).withMetadata({ orientation }).toBuffer();
  const phone = await phoneWith({ 'tagged.jpg': tagged, 'turned.jpg': sharp(tagged).autoOrient() });
  expect(await clustersIn(phone, await launchAndAnalyse(phone))).toHaveLength(1);
});

test('flat black, white and blue pictures are not grouped as similar', async () => {
  const flat = (background) =>
    sharp({ create: { width: 800, height: 600, channels: 3, background } }).jpeg();
  const phone = await phoneWith({
    'a.jpg': flat('black'),
    'b.jpg': flat('white'),
    'c.jpg': flat('blue'),
  });
  expect(await clustersIn(phone, await launchAndAnalyse(phone))).toEqual([]);
});

test('damaged, huge and unsupported pictures are counted, and never called blurry or similar', async () => {
  const huge = Buffer.from(photo);
  huge.writeUInt32BE(0xea60ea60, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const phone = await phoneWith({
    'whole.jpg': photo,
    'cut early.jpg': photo.subarray(0, 2000),
    'cut late.jpg': photo.subarray(0, -2000),
    'zeroed.jpg': Buffer.from(photo).fill(0, 3000),
    'holed.jpg': Buffer.from(photo).fill(0, 3000, photo.length - 2),
    'huge.jpg': huge,
    'text.jpg': 'not a picture',
    'raw.nef': 'unsupported',
    'dot.png': sharp(photo).resize(1, 1).png(),
  });
  const app = await launchAndAnalyse(phone);
  expect([await clustersIn(phone, app), await blurryIn(phone, app)]).toEqual([[], []]);
  expect(await app.analysis.status('photos')).toEqual({ finished: true, skipped: 8 });
});

test('sharpness is the Laplacian’s variance after averaging down to 256 px', async () => {
  const stripes = (width, stripe) => {
    const pixels = Buffer.from(range(width * 64).map((at) => 10 * (Math.floor(at / stripe) % 2)));
    return sharp(pixels, { raw: { width, height: 64, channels: 1 } }).png();
  };
  const phone = await phoneWith({
    'a.png': stripes(1024, 4),
    'b.png': stripes(1024, 1),
    'c.png': stripes(100, 1),
  });
  const measures = await phone.device.storage.measurePhotos(phone.files, PHOTO_SCALE);
  expect(measures.map(({ sharpness }) => Math.round(sharpness))).toEqual([400, 0, 400]);
});

describe('a cluster of three', () => {
  let phone, app, cluster;
  beforeEach(async () => {
    phone = memoryPhone();
    for (const sharpness of [100, 300, 200])
      phone.write(`${sharpness}.jpg`, {
        size: sharpness,
        picture: picture('0f0f0f0f0f0f0f0f', sharpness),
      });
    app = await launchAndAnalyse(phone);
    cluster = await app.photos.all('similar');
  });

  test('gets a new keeper when its keeper is deleted, and the old one back on restore', async () => {
    expect(await app.photos.reclaimableBytes()).toBe(300);
    await app.bin.deleteFiles([cluster[0]], AGREEING);
    expect(await clustersIn(phone, app)).toEqual([['200.jpg', '100.jpg']]);
    expect(await app.photos.reclaimableBytes()).toBe(100);
    await app.bin.restore(await app.bin.items());
    expect(await clustersIn(phone, app)).toEqual([['300.jpg', '200.jpg', '100.jpg']]);
  });

  test('loses no photo if its keeper has vanished', async () => {
    phone.remove('300.jpg');
    const { failed } = await app.bin.deleteFiles(await app.photos.suggested('similar'), AGREEING);
    expect(failed.map(({ fault }) => fault)).toEqual(['survivorGone', 'survivorGone']);
  });

  test('lets the owner keep another photo than the sharpest', async () => {
    expect(requestsFor(cluster, cluster).emptied).toBe(1);
    const { requests, emptied } = requestsFor(cluster.slice(0, 2), cluster);
    await app.bin.deleteFiles(requests, AGREEING);
    expect([emptied, ...cluster.map(({ path }) => phone.exists(path))]).toEqual([
      0,
      false,
      false,
      true,
    ]);
  });
});
