// Compares three prompts on a model server. See docs/writing.md, "Comparing prompts".

import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { round } from 'es-toolkit/math';
import { createLanguageModel } from '../functions/adapters/languageModel.js';
import { buildCorpusAuthors, buildSampleAuthors } from './prompts/buildAuthors.js';
import { comparePrompts } from './prompts/comparePrompts.js';

const USAGE =
  'Usage: MODEL_BASE_URL=… MODEL_NAME=… [MODEL_API_KEY=…] npm run evaluate:prompts -- [--corpus=posts.jsonl] [--authors=3]';

const IDEAS = [
  'Keep the Route 12 night bus. Nurses and kitchen staff depend on it. Hearing is Thursday.',
  'Thank the volunteers who cleaned up the riverfront.',
  'Rents keep rising and we are not building enough homes.',
  'Invite people to a town hall about the budget.',
  'The library will open on Sundays again.',
  'Parents want a safe crossing outside the elementary school.',
];

async function runEvaluation() {
  const { values: flags } = parseArgs({
    options: { corpus: { type: 'string' }, authors: { type: 'string', default: '3' } },
  });
  const baseUrl = process.env.MODEL_BASE_URL;
  const modelName = process.env.MODEL_NAME;
  const apiKey = process.env.MODEL_API_KEY;
  if (!baseUrl) throw new Error('MODEL_BASE_URL is not set');
  if (!/^[1-9]\d*$/.test(flags.authors))
    throw new Error(`--authors must be a positive integer, got ${flags.authors}`);

  const now = new Date();
  const authors = flags.corpus
    ? buildCorpusAuthors(
        new TextDecoder('utf-8', { fatal: true }).decode(await readFile(flags.corpus)),
        now,
      )
    : buildSampleAuthors(now);
  const { rows, caseCount, errorCodes } = await comparePrompts({
    languageModel: createLanguageModel({ baseUrl, modelName, apiKey }),
    authors: authors.slice(0, Number(flags.authors)),
    ideas: IDEAS,
  });
  const failures =
    `${errorCodes.length} failed calls ${[...new Set(errorCodes)].join(', ')}`.trim();
  if (caseCount === 0) throw new Error(`No case completed: ${failures}`);

  console.log(
    `Model ${modelName ?? '(server default)'}: means of ${caseCount} posts for each prompt; ${failures}`,
  );
  console.table(
    rows.map(({ promptName, styleScore, violationCount, claimCount }) => ({
      prompt: promptName,
      'style match (higher is closer)': round(styleScore, 3),
      'rule violations': round(violationCount, 2),
      'unsupported claims': round(claimCount, 2),
    })),
  );
}

try {
  await runEvaluation();
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
}
