import { randomBytes } from 'node:crypto';
import { zipSync } from 'fflate';
import { unparse } from 'papaparse';
import type { Client } from 'pg';
import { HOUR_MS } from '../../src/utils/duration';
import { createBucket, type ObjectInput } from '../standIn/storage/buckets';
import { drawLandscape, PALETTES } from './images';

const ARCHIVE_SIZE_BYTES = 12 * 1024 * 1024;

const README_TEXT = `Product images

Put each season in a folder of its own, with the full-size files in originals/.

- Banners are 1200 x 675 pixels.
- Product pictures are square, and at least 480 pixels wide.
- List every new picture in the season's manifest.json.
`;

const MANIFEST = {
  collection: 'spring',
  version: 3,
  published: true,
  expires_at: null,
  banner: { file: 'banner.png', width: 1200, height: 675 },
  products: Object.keys(PALETTES).map(design => ({ design, file: `originals/${design}.png` })),
};

/** Spreads the modification times over the last few days, newest first. */
function addModifiedTimes(objects: ObjectInput[]): ObjectInput[] {
  return objects.map((object, index) => ({
    ...object,
    modifiedAt: Date.now() - (index + 1) * 9.3 * HOUR_MS,
  }));
}

async function exportCsv(client: Client, sql: string): Promise<string> {
  return unparse((await client.query(sql)).rows);
}

async function createProductImages(client: Client): Promise<ObjectInput[]> {
  const catalogue = await exportCsv(
    client,
    'select sku, name, price, stock, category from products order by id',
  );
  const manifest = JSON.stringify(MANIFEST);
  const archive = zipSync({ 'photos.raw': randomBytes(ARCHIVE_SIZE_BYTES) }, { level: 0 });
  return [
    { key: 'banner.png', contentType: 'image/png', content: drawLandscape(1200, 675, PALETTES.dune) },
    { key: 'catalogue.csv', contentType: 'text/csv', content: catalogue },
    { key: 'manifest.json', contentType: 'application/json', content: manifest },
    { key: 'raw-photos.zip', contentType: 'application/zip', content: archive },
    { key: 'readme.txt', contentType: 'text/plain', content: README_TEXT },
    {
      key: 'spring/banner.png',
      contentType: 'image/png',
      content: drawLandscape(1200, 675, PALETTES.meadow),
    },
    { key: 'spring/catalogue.csv', contentType: 'text/csv', content: catalogue },
    { key: 'spring/manifest.json', contentType: 'application/json', content: manifest },
    ...Object.entries(PALETTES).map(([design, palette]) => ({
      key: `spring/originals/${design}.png`,
      contentType: 'image/png',
      content: drawLandscape(480, 480, palette),
    })),
    { key: 'summer/.emptyFolderPlaceholder', content: '' },
  ];
}

async function createExports(client: Client): Promise<ObjectInput[]> {
  const orders = await exportCsv(
    client,
    'select id, customer_id, total, status, note, created_at::text from orders order by id desc',
  );
  const { rows: events } = await client.query('select * from events order by id desc limit 2000');
  return [
    { key: 'orders.csv', contentType: 'text/csv', content: orders },
    { key: 'events.json', contentType: 'application/json', content: JSON.stringify(events) },
    { key: 'errors.log', content: '' },
  ];
}

async function createReceipts(client: Client): Promise<ObjectInput[]> {
  const { rows: orders } = await client.query(
    'select id, total, created_at from orders order by id desc limit 1200',
  );
  return orders.map(order => ({
    key: `receipt-${order.id}.txt`,
    contentType: 'text/plain',
    content: `Receipt for order ${order.id}\nTotal: £${order.total}\n`,
    modifiedAt: order.created_at.getTime(),
  }));
}

/** Creates the buckets of a database that `seedShop` has filled. */
export async function seedShopFiles(client: Client): Promise<void> {
  const productImages = addModifiedTimes(await createProductImages(client));
  await createBucket(client, { name: 'product-images', isPublic: true, objects: productImages });
  await createBucket(client, { name: 'exports', objects: addModifiedTimes(await createExports(client)) });
  await createBucket(client, { name: 'receipts', objects: await createReceipts(client) });
  await createBucket(client, { name: 'avatars', isPublic: true });
}
