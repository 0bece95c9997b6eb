import sharp from 'sharp';

import type { SamplePhoto } from './controlSchemas';

function drawDoorway(wallColor: string, doorColor: string): string {
  return `
    <rect width="400" height="300" fill="${wallColor}"/>
    <rect x="72" width="256" height="222" fill="#f4efe6"/>
    <rect x="84" width="232" height="222" fill="${doorColor}"/>
    <g fill="#000" fill-opacity=".14">
      <rect x="106" y="-8" width="82" height="92" rx="4"/>
      <rect x="212" y="-8" width="82" height="92" rx="4"/>
      <rect x="106" y="104" width="82" height="96" rx="4"/>
      <rect x="212" y="104" width="82" height="96" rx="4"/>
    </g>
    <circle cx="302" cy="94" r="7" fill="#e3bd6a"/>
    <rect y="222" width="400" height="78" fill="#9d9287"/>
    <rect y="222" width="400" height="6" fill="#000" fill-opacity=".12"/>
    <path d="M112 242h176l18 46H94z" fill="#5d4733"/>`;
}

function drawFlower(x: number, y: number, color: string): string {
  return `
    <path d="M200 220Q200 ${y + 30} ${x} ${y}" stroke="#4c8a4f" stroke-width="4" fill="none"/>
    <circle cx="${x}" cy="${y}" r="17" fill="${color}"/>
    <circle cx="${x}" cy="${y}" r="6" fill="#fff3c4"/>`;
}

const DRAWINGS: Record<SamplePhoto, string> = {
  parcel: `${drawDoorway('#d9cfc1', '#27535a')}
    <ellipse cx="200" cy="270" rx="72" ry="7" fill-opacity=".25"/>
    <path d="M150 166h100l12 16H138z" fill="#e0b67d"/>
    <rect x="138" y="182" width="124" height="88" fill="#cf9d5f"/>
    <path d="M192 166h16l2 16v88h-20v-88z" fill="#ebcd9e"/>
    <rect x="220" y="228" width="32" height="26" rx="2" fill="#fff"/>
    <path d="M225 236h22m-22 5h22m-22 5h13" stroke="#555" stroke-width="2"/>`,
  flowers: `${drawDoorway('#e4dcd0', '#2f3d63')}
    ${drawFlower(160, 158, '#f07fa8')}${drawFlower(240, 156, '#ffb45c')}
    ${drawFlower(184, 128, '#ffd45e')}${drawFlower(220, 124, '#e8558f')}
    ${drawFlower(202, 162, '#b79bff')}
    <ellipse cx="200" cy="272" rx="36" ry="5" fill-opacity=".25"/>
    <path d="M168 198h64l-9 74h-46z" fill="#f3ece0"/>`,
  bicycle: `${drawDoorway('#c9b8a6', '#8c3b34')}
    <g fill="none" stroke-linecap="round" stroke-linejoin="round" stroke-width="6">
      <circle cx="122" cy="226" r="48" stroke="#20242c"/>
      <circle cx="282" cy="226" r="48" stroke="#20242c"/>
      <path d="M122 226l48-76h90l-66 76zm72 0l-29-92m117 92l-27-94" stroke="#7fd6c2"/>
      <path d="M152 132h28m60-6l15 4h20" stroke="#20242c"/>
    </g>`,
};

function renderPhoto(photo: SamplePhoto): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">${DRAWINGS[photo]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export type SamplePhotos = Record<SamplePhoto, Buffer>;

/** Resolves with 1200 × 900 JPEGs. Call it before `buildApp`, which turns off sharp's SVG decoder. */
export async function renderSamplePhotos(): Promise<SamplePhotos> {
  return {
    parcel: await renderPhoto('parcel'),
    flowers: await renderPhoto('flowers'),
    bicycle: await renderPhoto('bicycle'),
  };
}
