import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { buildCorpusAuthors } from '../../../scripts/prompts/buildAuthors.js';
import { startModelServer } from '../../fakes/startModelServer.js';

const runScript = (env) =>
  promisify(execFile)(process.execPath, ['scripts/evaluatePrompts.js', '--authors=1'], { env });

test('prints the violations and unsupported claims of each prompt', async (context) => {
  const model = await startModelServer(({ messages }) => ({
    content: messages[0].content.includes('"vital"')
      ? 'It matters.'
      : 'It is vital to 9,871 people.',
  }));
  context.after(model.close);

  const { stdout } = await runScript(model.settings);
  assert.match(
    stdout,
    /'no style'.*│ 1 +│ 1 +│\n.*'sliders and samples'.*│ 1 +│ 1 +│\n.*'full'.*│ 0 +│ 0 +│/,
  );
});

test('fails when MODEL_BASE_URL is not set', async () => {
  await assert.rejects(runScript({}), { code: 1, stderr: /MODEL_BASE_URL is not set/ });
});

test('names the corpus record that is invalid', () => {
  const content = '{"author_id":"a","text":"Hi"}\n{"author_id":"a"}';
  assert.throws(() => buildCorpusAuthors(content, new Date()), /record 2/);
});
