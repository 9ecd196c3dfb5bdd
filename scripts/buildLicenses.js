// Writes the licences of the direct runtime dependencies for the app's Licenses screen.

import { readdir, readFile, writeFile } from 'node:fs/promises';

const readManifest = async (directory) =>
  JSON.parse(await readFile(`${directory}/package.json`, 'utf8'));

async function readLicense(name) {
  const directory = `node_modules/${name}`;
  const { license } = await readManifest(directory);
  const fileNames = (await readdir(directory)).filter((fileName) => /^licen[cs]e/i.test(fileName));
  const texts = await Promise.all(
    fileNames.map((fileName) => readFile(`${directory}/${fileName}`, 'utf8')),
  );
  // Hard-wrapped lines are joined, so the text wraps to the phone's width.
  const paragraphs = texts
    .join('\n\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return { id: name, license, text: paragraphs.join('\n\n').trim() || license };
}

const manifests = await Promise.all(['.', 'functions'].map(readManifest));
const names = [
  ...new Set(manifests.flatMap(({ dependencies }) => Object.keys(dependencies))),
].sort();
await writeFile(
  'src/data/softwareLicenses.json',
  `${JSON.stringify(await Promise.all(names.map(readLicense)), null, 2)}\n`,
);
