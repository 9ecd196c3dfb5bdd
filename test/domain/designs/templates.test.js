import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { BRAND_KITS, buildTemplateCases } from '../../../dev/contactSheet/cases.js';
import { computeContrast } from '../../../functions/domain/brand/colors.js';
import { BRAND_FONTS } from '../../../functions/domain/brand/fonts.js';
import { FORMAT_IDS, FORMATS, getFormatSize } from '../../../functions/domain/designs/formats.js';
import { listTextLayers } from '../../../functions/domain/designs/layers.js';
import { buildScene } from '../../../functions/domain/designs/scene/buildScene.js';
import {
  getTemplate,
  listLayoutItems,
  listTemplates,
  TEMPLATES,
} from '../../../functions/domain/designs/templates/index.js';

const MIN_FONT_SIZE_UNITS = 1.9;

const CASES = FORMAT_IDS.flatMap((format) =>
  Object.keys(BRAND_FONTS).flatMap((font) =>
    ['short', 'long', 'spanish'].flatMap((personId) =>
      buildTemplateCases({
        format,
        brandKit: { ...BRAND_KITS['two-colour'], font },
        personId,
        hasPhoto: true,
      }).map(({ design, resources }) => ({
        name: `${design.template_id} ${format} ${font} ${personId}`,
        design,
        resources,
        scene: buildScene(design, resources),
      })),
    ),
  ),
);

const listTexts = (scene) => scene.elements.filter(({ type }) => type === 'text');

/** Returns the names of the text elements, in all cases, for which `isFaulty` is true. */
function findFaultyTexts(isFaulty) {
  return CASES.flatMap((testCase) =>
    listTexts(testCase.scene)
      .filter((element) => isFaulty(element, testCase))
      .map(({ id }) => `${testCase.name} ${id}`),
  );
}

function doFramesOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

test('there are at least 16 templates with distinct layouts', () => {
  assert.ok(new Set(TEMPLATES.map(({ layouts }) => JSON.stringify(layouts))).size >= 16);
});

test('every format has at least eight templates', () => {
  for (const format of FORMAT_IDS)
    assert.ok(listTemplates({ format, scope: 'campaign' }).length >= 8);
});

test('every format has a template for each source of "Make an image"', () => {
  for (const format of FORMAT_IDS) {
    for (const source of ['post', 'event', 'commitment']) {
      assert.notEqual(listTemplates({ format, source, scope: 'official' }).length, 0);
    }
  }
});

test('templates made for the other scope come last', () => {
  const scopes = listTemplates({ format: 'story', scope: 'official' }).map(({ scope }) => scope);
  assert.deepEqual(new Set(scopes.slice(scopes.indexOf('campaign'))), new Set(['campaign']));
});

test('a poster is Letter in the US and A4 in the UK, at 300 dpi', () => {
  assert.deepEqual(getFormatSize('poster', 'US'), { width: 2550, height: 3300 });
  assert.deepEqual(getFormatSize('poster', 'GB'), { width: 2480, height: 3508 });
});

test('each layout of a template places exactly the slots that the template fills', () => {
  for (const { name, design } of CASES) {
    const layout = getTemplate(design.template_id).layouts[FORMATS[design.format].layout];
    const slots = listLayoutItems(layout).flatMap(({ slot }) => slot ?? []);
    assert.deepEqual(
      slots.sort(),
      listTextLayers(design)
        .map(({ id }) => id)
        .sort(),
      name,
    );
  }
});

test('no text overlaps other text, an ornament, the logo or the QR code', () => {
  const isContent = ({ type, isOrnament }) =>
    isOrnament || ['text', 'logo', 'qrCode'].includes(type);
  const overlapsContent = (element, { scene }) =>
    scene.elements.some(
      (other) =>
        other !== element && isContent(other) && doFramesOverlap(element.frame, other.frame),
    );
  assert.deepEqual(findFaultyTexts(overlapsContent), []);
});

test('text stays inside the margins and clear of a story’s controls', () => {
  const isOutside = ({ frame }, { design: { format, width, height } }) => {
    const { safeTop, safeBottom } = FORMATS[format];
    const margin = 0.02 * width;
    return (
      frame.x < margin ||
      frame.x + frame.width > width - margin ||
      frame.y < safeTop + margin ||
      frame.y + frame.height > height - safeBottom - margin
    );
  };
  assert.deepEqual(findFaultyTexts(isOutside), []);
});

test('no text shrinks below MIN_FONT_SIZE_UNITS', () => {
  const isTooSmall = ({ fontSize }, { design }) =>
    fontSize < (MIN_FONT_SIZE_UNITS * design.width) / FORMATS[design.format].unitCount;
  assert.deepEqual(findFaultyTexts(isTooSmall), []);
});

test('a UK imprint beside the QR code and logo takes at most four lines of a card', () => {
  const isTooTall = ({ id, lines }, { design }) =>
    design.format === 'card' && id === 'disclaimer' && lines.length > 4;
  assert.deepEqual(findFaultyTexts(isTooTall), []);
});

test('no template puts text on a photo or across contrasting shapes', () => {
  assert.deepEqual(
    findFaultyTexts(({ plate }) => plate?.outset > 0),
    [],
  );
});

test('all text reaches 4.5:1 on random brand colours', () => {
  const hexColor = fc.stringMatching(/^[0-9a-f]{6}$/);
  const caseIndex = fc.noBias(fc.nat(CASES.length - 1));
  const property = fc.property(
    caseIndex,
    fc.array(hexColor, { minLength: 2, maxLength: 4 }),
    (index, colors) => {
      const { design, resources } = CASES[index];
      const scene = buildScene(design, {
        ...resources,
        brandKit: { ...resources.brandKit, colors },
      });
      return listTexts(scene).every(({ color, surfaces }) =>
        surfaces.every((surface) => computeContrast(color, surface) >= 4.5),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('the vote template’s outline is visible in a pale brand kit', () => {
  const { design, resources } = CASES.find(({ name }) => name.startsWith('vote '));
  const { elements, background } = buildScene(design, { ...resources, brandKit: BRAND_KITS.pale });
  const outline = elements.find(({ stroke }) => stroke > 0);
  assert.ok(computeContrast(outline.color, background) >= 1.6);
});
