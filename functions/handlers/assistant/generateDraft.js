import { uniq } from 'es-toolkit/array';
import { buildMessages, buildPromptSections } from '../../domain/assistant/buildPrompt.js';
import { describeDraftTask } from '../../domain/assistant/describeTask.js';
import { finalizeModelText } from '../../domain/assistant/finalizeModelText.js';
import { TEXT_KINDS } from '../../domain/assistant/textKinds.js';
import { SECOND_MS } from '../../domain/time.js';
import { rankVersions } from '../../domain/voice/rankVersions.js';
import { runPaidRequest } from '../../server/credits.js';
import { collectSuccesses } from './collectSuccesses.js';
import { loadAuthor } from './loadAuthor.js';

// A stalled request must not hold back finished versions until the model's own timeout.
const VERSION_GRACE_PERIOD_MS = 20 * SECOND_MS;

/** Requests one version for each angle in parallel. One success is enough, and costs one credit. */
export function generateDraft(context, { input: brief, profile }) {
  return runPaidRequest(context, {
    profile,
    requestId: brief.request_id,
    usageType: 'draft',
    maxCreditCost: 1,
    async generateResult() {
      const author = await loadAuthor(context, profile, brief, { isScoring: true });
      const { voice } = author;
      const sections = buildPromptSections(author, brief);
      const { angles, sampleKind } = TEXT_KINDS[brief.kind];
      const requests = angles.map(async (angle) => {
        const messages = buildMessages(sections, describeDraftTask(brief, angle));
        const modelText = await context.languageModel.generateText({ messages });
        return finalizeModelText(modelText, { voice, brief });
      });
      const texts = uniq(await collectSuccesses(requests, VERSION_GRACE_PERIOD_MS));
      const versions = rankVersions(texts, voice, sampleKind, { kind: brief.kind });
      return { result: { text: versions[0], versions }, creditCost: 1 };
    },
  });
}
