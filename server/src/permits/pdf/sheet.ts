import { buffer } from 'node:stream/consumers';
import { formatPosition } from '@mining-permits/contract/coordinates';
import { districtNamed } from '@mining-permits/contract/districts';
import { SOURCE_KIND } from '@mining-permits/contract/permitTerms';
import { MINERAL_NAMES } from '@mining-permits/contract/phrases/minerals';
import { PERMIT_SHEET as WORDS } from '@mining-permits/contract/phrases/permitSheet';
import type { Phrase } from '@mining-permits/contract/phrases/phrase';
import { formatPlate } from '@mining-permits/contract/plates';
import { formatNumber } from '@mining-permits/contract/quantities';
import type { Permit } from '@mining-permits/contract/schemas/permits';
import { formatInstant } from '@mining-permits/contract/time';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import { type Box, registerFonts, write } from './lettering';

type Doc = PDFKit.PDFDocument;
type Fact = [label: Phrase, value: string];

// In points, on A4.
const LEFT = 40;
const WIDTH = 515;
const QR = { x: LEFT, y: 184, side: 200, gap: 28 };
const TABLE = { y: 404, rowHeight: 47, labelWidth: 140 };
const GREY = '#444444';

const both = ({ en, hi }: Phrase): string => `${hi}  /  ${en}`;
const joined = (...parts: (string | null)[]): string =>
  parts.filter(Boolean).join(', ');
const band = (y: number, height: number): Box => ({
  x: LEFT,
  y,
  width: WIDTH,
  height,
});

/** Drawn as one shape, which prints sharp at any size and leaves no seams. */
function drawQr(doc: Doc, payload: string): void {
  const { modules } = QRCode.create(payload);
  doc
    .save()
    .translate(QR.x, QR.y)
    .scale(QR.side / modules.size);
  modules.data.forEach((dark, at) => {
    if (dark) doc.rect(at % modules.size, Math.floor(at / modules.size), 1, 1);
  });
  doc.fill('black').restore();
}

/** A dead permit's band is solid, to stand out on a black-and-white print. */
function drawStanding(doc: Doc, { live, state }: Permit): void {
  const over = state === 'cancelled' || state === 'expired' ? state : 'ended';
  const box = band(120, 38);
  doc
    .rect(box.x, box.y, box.width, box.height)
    .fillAndStroke(live ? 'white' : 'black', 'black');
  write(doc, both(WORDS[live ? 'live' : over]), box, {
    size: live ? 14 : 19,
    font: 'bold',
    color: live ? 'black' : 'white',
    centred: true,
  });
}

/** What an officer compares with the truck, beside the QR. */
function drawKeyFacts(doc: Doc, permit: Permit): void {
  const { en, hi } = MINERAL_NAMES[permit.mineral];
  const facts: Fact[] = [
    [WORDS.vehicle, formatPlate(permit.vehicleRegNo)],
    [WORDS.load, `${formatNumber(permit.qtyTonnes)} t  ·  ${hi} / ${en}`],
    [WORDS.validUntil, formatInstant(permit.validUntil, 'en')],
  ];
  const x = QR.x + QR.side + QR.gap;
  const width = LEFT + WIDTH - x;
  facts.forEach(([label, value], index) => {
    const y = QR.y + index * 70;
    write(
      doc,
      both(label),
      { x, y, width, height: 16 },
      { size: 11, color: GREY }
    );
    write(
      doc,
      value,
      { x, y: y + 16, width, height: 46 },
      { size: index ? 22 : 32, font: 'bold' }
    );
  });
}

function particulars(permit: Permit): Fact[] {
  const { name, hi } = districtNamed(permit.district);
  const facts: Fact[] = [
    [WORDS.issuedAt, formatInstant(permit.issuedAt, 'en')],
    [WORDS.issuer, joined(permit.issuerName)],
    [
      WORDS[SOURCE_KIND[permit.type]],
      joined(permit.sourceNumber, `${hi} / ${name}`),
    ],
    [WORDS.loadingPoint, formatPosition(permit.loadingPoint)],
    [
      WORDS.destination,
      `${permit.destination} (${formatPosition(permit.destPoint)})`,
    ],
    [WORDS.receiver, joined(permit.receiverName)],
    [WORDS.otherState, joined(permit.otherState, permit.otherPassNo)],
  ];
  return facts.filter(([, value]) => value);
}

function drawTable(doc: Doc, facts: Fact[]): void {
  const { rowHeight: height, labelWidth } = TABLE;
  facts.forEach(([label, value], index) => {
    const y = TABLE.y + index * height;
    doc
      .moveTo(LEFT, y)
      .lineTo(LEFT + WIDTH, y)
      .lineWidth(0.5)
      .stroke(GREY);
    [label.hi, label.en].forEach((text, line) =>
      write(
        doc,
        text,
        { x: LEFT, y: y + 8 + line * 15, width: labelWidth, height: 16 },
        { size: 10.5, color: GREY }
      )
    );
    write(
      doc,
      value,
      {
        x: LEFT + labelWidth,
        y: y + 2,
        width: WIDTH - labelWidth,
        height: height - 4,
      },
      { size: 14 }
    );
  });
}

/** One A4 page in Hindi and English, of the permit as it stands at `now`. */
export function permitPdf(permit: Permit, now: Date): Promise<Buffer> {
  const doc = new PDFDocument({
    size: 'A4',
    margin: 0,
    info: { Title: permit.number, CreationDate: now },
  });
  registerFonts(doc);
  write(doc, both(WORDS.title), band(36, 28), { size: 18, centred: true });
  write(doc, permit.number, band(66, 44), {
    size: 28,
    font: 'bold',
    centred: true,
  });
  drawStanding(doc, permit);
  drawQr(doc, permit.qrPayload);
  drawKeyFacts(doc, permit);
  drawTable(doc, particulars(permit));
  [
    WORDS.proof.hi,
    WORDS.proof.en,
    `${both(WORDS.printed)}: ${formatInstant(now, 'en')}`,
  ].forEach((text, line) =>
    write(doc, text, band(756 + line * 17, 16), {
      size: 10,
      color: GREY,
      centred: true,
    })
  );
  doc.end();
  return buffer(doc);
}
