import fontkit from '@cantoo/fontkit';
import { PDFDocument, PageSizes, rgb } from '@cantoo/pdf-lib';

const MARGIN_PT = 56;
const LABEL_WIDTH_PT = 150;
const LINE_HEIGHT = 1.4;
const INK = rgb(0.06, 0.09, 0.16);
const GREY = rgb(0.33, 0.38, 0.46);
const RULE = rgb(0.82, 0.85, 0.89);

export const MISSING_CHARACTER = '□';

/** One A4 page, written from the top down. */
export async function createPdfPage(fontBytes) {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.registerFontkit(fontkit);
  // Contextual forms would print "->" in a name as an arrow. Glyph positioning
  // is slow, and pdf-lib throws its result away.
  const font = await document.embedFont(fontBytes, {
    subset: true,
    features: {
      calt: false,
      clig: false,
      kern: false,
      mark: false,
      mkmk: false,
    },
  });
  const face = fontkit.create(fontBytes);
  const page = document.addPage(PageSizes.A4);
  const rightPt = page.getWidth() - MARGIN_PT;
  let topPt = page.getHeight() - MARGIN_PT;

  // The font keeps symbols of its own at private-use code points.
  const canPrint = character =>
    face.hasGlyphForCodePoint(character.codePointAt(0)) &&
    !/\p{Co}/u.test(character);

  // Asking pdf-lib would lay out every trial line, and hold the thread.
  const widthInEm = line =>
    [...line].reduce(
      (sum, character) =>
        sum + face.glyphForCodePoint(character.codePointAt(0)).advanceWidth,
      0,
    ) / face.unitsPerEm;

  // pdf-lib wraps at spaces only, and many scripts are written without them.
  function wrap(text, sizePt, widthPt) {
    const characters = [...text].map(character =>
      canPrint(character) ? character : MISSING_CHARACTER,
    );
    const lines = [''];
    for (const character of characters) {
      const line = lines.pop() + character;
      if (widthInEm(line) * sizePt <= widthPt) {
        lines.push(line);
      } else {
        const [, full, rest] =
          /^(.+) (.*)$/u.exec(line) ?? /^(.+)(.)$/u.exec(line);
        lines.push(full, rest);
      }
    }
    return lines;
  }

  function draw(text, { leftPt = MARGIN_PT, sizePt = 11, isMuted = false }) {
    const lines = wrap(text, sizePt, rightPt - leftPt);
    page.drawText(lines.join('\n'), {
      font,
      x: leftPt,
      y: topPt - sizePt,
      size: sizePt,
      lineHeight: sizePt * LINE_HEIGHT,
      color: isMuted ? GREY : INK,
    });
    return lines.length * sizePt * LINE_HEIGHT;
  }

  return {
    canPrint: text => [...text].every(canPrint),
    skip(heightPt) {
      topPt -= heightPt;
    },
    paragraph(text, style) {
      topPt -= draw(text, style) + 4;
    },
    row(label, value) {
      page.drawLine({
        start: { x: MARGIN_PT, y: topPt },
        end: { x: rightPt, y: topPt },
        thickness: 0.5,
        color: RULE,
      });
      topPt -= 7;
      draw(label, { isMuted: true });
      topPt -= draw(value, { leftPt: MARGIN_PT + LABEL_WIDTH_PT }) + 6;
    },
    // By default pdf-lib pauses on a timer, which may not fire in a pocket.
    toBase64: () => document.saveAsBase64({ objectsPerTick: Infinity }),
  };
}
