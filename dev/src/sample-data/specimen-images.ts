import type { DocumentSide, DocumentType } from '@ekraah/core/verification';
import sharp from 'sharp';

export interface SpecimenHolder {
  name: string;
  gender: 'female' | 'male';
  shirtColour: string;
  vehicle?: { plate: string; make: string; model: string };
}

const BLUR_SIGMA = 7;

/** A drawing of a document that nobody could mistake for a real one. */
export function drawSpecimen(
  holder: SpecimenHolder,
  { type, side, isBlurred }: { type: DocumentType; side: DocumentSide; isBlurred: boolean },
): Promise<Buffer> {
  const image = sharp(Buffer.from(buildSvg(holder, type, side)));
  return (isBlurred ? image.blur(BLUR_SIGMA) : image).jpeg().toBuffer();
}

function buildSvg(holder: SpecimenHolder, type: DocumentType, side: DocumentSide): string {
  const { name, gender, vehicle } = holder;
  const portrait = buildPortrait(holder);
  if (type === 'selfie') return wrapSvg(720, 864, `<g transform="scale(3.6)">${portrait}</g>`);
  if (side === 'back') {
    const fields = { Address: '1 Example Street', City: 'Sampletown', 'Issued by': 'Nobody' };
    return buildCard('Sample identity card', '#35598f', fields);
  }
  if (type === 'rc' && vehicle) {
    const fields = { Plate: vehicle.plate, Model: `${vehicle.make} ${vehicle.model}`, Owner: name };
    return buildCard('Sample registration', '#8a5a2b', fields);
  }
  if (type === 'licence') {
    const fields = { Name: name, Class: 'Light motor vehicle', 'Valid until': '2099' };
    return buildCard('Sample driving licence', '#2f7357', fields, portrait);
  }
  const fields = { Name: name, Gender: gender, Number: 'XXXX XXXX 0000' };
  return buildCard('Sample identity card', '#35598f', fields, portrait);
}

/** 200 by 240 units. */
function buildPortrait({ gender, shirtColour }: SpecimenHolder): string {
  const hairHeight = gender === 'female' ? 150 : 84;
  return `
    <rect width="200" height="240" fill="#cfd9e8"/>
    <rect x="48" y="40" width="104" height="${hairHeight}" rx="48" fill="#2b2220"/>
    <path d="M20 240c0-44 32-60 80-60s80 16 80 60z" fill="${shirtColour}"/>
    <rect x="84" y="146" width="32" height="50" rx="16" fill="#b97c53"/>
    <ellipse cx="100" cy="108" rx="43" ry="52" fill="#cf9468"/>
    <path d="M55 98c0-62 90-62 90 0-22-4-42-12-54-26-8 14-20 22-36 26z" fill="#2b2220"/>
    <g fill="#2b2220"><circle cx="83" cy="110" r="4"/><circle cx="117" cy="110" r="4"/></g>
    <path d="M86 134q14 12 28 0" fill="none" stroke="#7a4130" stroke-width="3.5" stroke-linecap="round"/>`;
}

function buildCard(
  title: string,
  colour: string,
  fields: Record<string, string>,
  portrait = '',
): string {
  const textX = portrait ? 340 : 48;
  const rows = Object.entries(fields).map(
    ([label, value], index) => `
      <text x="${textX}" y="${180 + index * 108}" font-size="24" fill="#6b7280">${label}</text>
      <text x="${textX}" y="${226 + index * 108}" font-size="40" fill="#1f2937">${value}</text>`,
  );
  return wrapSvg(
    960,
    600,
    `<rect width="960" height="600" fill="#f4f1ea"/>
    <rect width="960" height="112" fill="${colour}"/>
    <text x="48" y="72" font-size="42" fill="#ffffff">${title}</text>
    <g transform="translate(48 156) scale(1.22)">${portrait}</g>
    ${rows.join('')}
    <rect y="510" width="960" height="90" fill="#f6d5d2"/>
    <text x="480" y="568" font-size="36" text-anchor="middle" fill="#b3231a">SPECIMEN: NOT A REAL DOCUMENT</text>`,
  );
}

function wrapSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" font-weight="bold">${content}</svg>`;
}
