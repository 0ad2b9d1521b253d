// Writes a .br and a .gz file beside each compressible file of the web build.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../dist');
const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|json|svg|wasm|ico|webmanifest)$/;
const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

async function compressFile(filePath) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await compressBrotli(content));
  await writeFile(`${filePath}.gz`, await compressGzip(content, { level: 9 }));
}

const relativePaths = await readdir(BUILD_DIRECTORY, { recursive: true });
await Promise.all(
  relativePaths
    .filter((relativePath) => COMPRESSIBLE_FILE_PATTERN.test(relativePath))
    .map((relativePath) => compressFile(path.join(BUILD_DIRECTORY, relativePath))),
);
