import { meanBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import {
  buildMessages,
  buildPromptSections,
} from '../../functions/domain/assistant/buildPrompt.js';
import { describeDraftTask } from '../../functions/domain/assistant/describeTask.js';
import { listFactSources } from '../../functions/domain/assistant/factSources.js';
import { findUnsupportedClaims } from '../../functions/domain/assistant/findUnsupportedClaims.js';
import { AppError } from '../../functions/domain/errors.js';
import { findRuleViolations } from '../../functions/domain/voice/findRuleViolations.js';
import { buildStyleProfile, scoreStyleMatch } from '../../functions/domain/voice/styleProfile.js';

/** The sections of the app's own prompt that each compared prompt keeps. */
const PROMPT_SECTIONS = {
  'no style': ['groundRules'],
  'sliders and samples': ['groundRules', 'style'],
  full: ['groundRules', 'style', 'voice', 'facts'],
};

/** Scores the model's raw text, before the app repairs it. A failed call gives `{ errorCode }`. */
async function evaluatePrompt({ languageModel, author, idea, sectionNames }) {
  const brief = { kind: 'post', idea };
  const sections = pick(buildPromptSections(author, brief), sectionNames);
  try {
    const text = await languageModel.generateText({
      messages: buildMessages(sections, describeDraftTask(brief)),
    });
    return {
      styleScore: scoreStyleMatch(buildStyleProfile(author.heldOutTexts), text),
      violationCount: findRuleViolations(text, author.voice, { kind: 'post' }).length,
      claimCount: findUnsupportedClaims(text, listFactSources({ ...author, brief })).length,
    };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { errorCode: error.code };
  }
}

/**
 * Drafts each idea for each author with each prompt. The means cover the cases in which all three
 * calls succeeded. Style is scored against `author.heldOutTexts`, which no prompt contains.
 */
export async function comparePrompts({ languageModel, authors, ideas }) {
  const cases = [];
  for (const author of authors) {
    for (const idea of ideas) {
      const evaluations = Object.values(PROMPT_SECTIONS).map((sectionNames) =>
        evaluatePrompt({ languageModel, author, idea, sectionNames }),
      );
      cases.push(await Promise.all(evaluations));
    }
  }
  const completeCases = cases.filter((outcomes) => outcomes.every(({ errorCode }) => !errorCode));
  const rows = Object.keys(PROMPT_SECTIONS).map((promptName, index) => {
    const getMean = (name) => meanBy(completeCases, (outcomes) => outcomes[index][name]);
    return {
      promptName,
      styleScore: getMean('styleScore'),
      violationCount: getMean('violationCount'),
      claimCount: getMean('claimCount'),
    };
  });
  const errorCodes = cases.flat().flatMap(({ errorCode }) => errorCode ?? []);
  return { rows, caseCount: completeCases.length, errorCodes };
}
