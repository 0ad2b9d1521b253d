import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { PROJECT_DIRECTORY } from '../support/project';

const RELATIVE_LINK_PATTERN = /\]\((?!https?:)([^)]+)\)/g;
const HEADING_PATTERN = /(?<=^#+ ).+/gm;
/** Matches the last two cells of a table row: a test file and a test name. */
const TEST_REFERENCE_PATTERN = /`(\S+\.tsx?)` +\| `(.+)` +\|$/gm;

const PAGE_PATHS = ['.', 'docs'].flatMap((directory) =>
  readdirSync(path.join(PROJECT_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith('.md'))
    .map((fileName) => path.join(directory, fileName)),
);

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function listAnchors(pagePath: string): string[] {
  const headings = readProjectFile(pagePath).match(HEADING_PATTERN) ?? [];
  return headings.map((heading) =>
    heading
      .toLowerCase()
      .replace(/[^\w -]/g, '')
      .replaceAll(' ', '-'),
  );
}

function isLinkValid(pagePath: string, link: string): boolean {
  const [linkPath, anchor] = link.split('#');
  const targetPath = linkPath ? path.join(path.dirname(pagePath), linkPath) : pagePath;
  if (!existsSync(path.join(PROJECT_DIRECTORY, targetPath))) return false;
  return !anchor || listAnchors(targetPath).includes(anchor);
}

test.for(PAGE_PATHS)('every relative link in %s resolves', (pagePath) => {
  const matches = readProjectFile(pagePath).matchAll(RELATIVE_LINK_PATTERN);
  const links = Array.from(matches, ([, link]) => link!);
  expect(links.filter((link) => !isLinkValid(pagePath, link))).toEqual([]);
});

test('every test that docs/coverage.md names exists', () => {
  const matches = readProjectFile('docs/coverage.md').matchAll(TEST_REFERENCE_PATTERN);
  const references = Array.from(matches, ([, filePath, name]) => ({ filePath: filePath!, name }));
  const missingTests = references.filter(({ filePath, name }) => {
    const source = readProjectFile(filePath);
    return !source.includes(`'${name}'`) && !source.includes(`"${name}"`);
  });
  expect(references).not.toHaveLength(0);
  expect(missingTests).toEqual([]);
});
