// Fails when an exported bundle holds development, test or server code, or a server secret's name.

import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|scripts|src\/__tests__|functions(?!\/domain))\//;
const SECRET_PATTERN =
  /SIGNING_SECRET|SMTP_URL|MODEL_API_KEY|development-signing-secret|demo-rostrum|BEGIN PRIVATE KEY/;

for (const platform of ['ios', 'android']) {
  const directory = join('dist/_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
  const sourceMap = JSON.parse(await readFile(join(directory, mapName), 'utf8'));
  const sources = sourceMap.sources.map((source) => source.replace(process.cwd(), ''));
  const bundle = await readFile(join(directory, mapName.replace(/\.map$/, '')), 'latin1');

  if (!sources.some((source) => /^\/?App\.js$/.test(source))) {
    throw new Error(
      `The ${platform} source map does not list App.js, so its paths cannot be checked`,
    );
  }
  const findings = [
    ...sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    ...(bundle.match(SECRET_PATTERN) ?? []),
  ];
  if (findings.length > 0) throw new Error(`The ${platform} bundle holds: ${findings.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or the server`);
}
