import type { PhotoStage } from '@crewstamp/core';
import sharp from 'sharp';

function drawBox(x: number, y: number, size: number): string {
  return `<rect x="${x}" y="${y}" width="${size * 1.3}" height="${size}" fill="#c9985f" stroke="#9c7040" stroke-width="3"/>
    <rect x="${x + size * 0.55}" y="${y}" width="${size * 0.2}" height="${size * 0.4}" fill="#ead9b8"/>`;
}

/** Draws a room that is full of boxes before the job and clear after it. */
export function drawRoom(stage: PhotoStage): Promise<Buffer> {
  const boxes = [
    drawBox(70, 380, 140),
    drawBox(100, 275, 105),
    drawBox(310, 440, 115),
    drawBox(540, 370, 150),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#e9e4da"/>
    <rect y="420" width="800" height="180" fill="#7d6650"/>
    <rect y="404" width="800" height="16" fill="#fafafa"/>
    <path d="M400 80h280v220H400zM540 80v220M400 190h280" fill="#bfdcf0" stroke="#fafafa" stroke-width="14"/>
    ${stage === 'Before' ? boxes.join('') : ''}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
