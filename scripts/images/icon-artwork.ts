/** SVG layers of the app icon. All coordinates are in a 1024 × 1024 view box with the origin at its centre. */

const ORB_RADIUS = 372;

const HEART_PATH = `M0 -104 C22 -143 58 -164 99 -164 C161 -164 206 -115 206 -50 C206 42 112 126 22 183
  Q0 197 -22 183 C-112 126 -206 42 -206 -50 C-206 -115 -161 -164 -99 -164 C-58 -164 -22 -143 0 -104 Z`;

function drawRadialGradient(color: string, x: number, y: number, radius: number, opacity = 1): string {
  const id = `radial-${color.slice(1)}`;
  return `
    <radialGradient id="${id}">
      <stop stop-color="${color}" stop-opacity="${opacity}"/>
      <stop offset="0.4" stop-color="${color}" stop-opacity="${opacity * 0.68}"/>
      <stop offset="0.8" stop-color="${color}" stop-opacity="${opacity * 0.12}"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

function defineBlur(id: string, standardDeviation: number): string {
  return `
    <filter id="${id}" x="-60%" y="-60%" width="220%" height="220%" color-interpolation-filters="sRGB">
      <feGaussianBlur stdDeviation="${standardDeviation}"/>
    </filter>`;
}

export const BACKGROUND_LAYER = `
  <rect x="-512" y="-512" width="1024" height="1024" fill="#FAF6F2"/>
  ${drawRadialGradient("#FBE3BE", -470, -470, 820)}
  ${drawRadialGradient("#F8C9D2", 520, -340, 760)}
  ${drawRadialGradient("#D8CBF4", -480, 440, 780)}
  ${drawRadialGradient("#BBD6F2", 500, 520, 760)}`;

export const ORB_SHADOW_LAYER = `
  ${defineBlur("orb-shadow-blur", 34)}
  <circle cy="74" r="${ORB_RADIUS - 36}" fill="#8A55CF" opacity="0.5" filter="url(#orb-shadow-blur)"/>`;

export const ORB_LAYER = `
  ${defineBlur("soft-blur", 16)}
  <clipPath id="orb-clip"><circle r="${ORB_RADIUS}"/></clipPath>
  <linearGradient id="orb-fill" x1="0.2" y1="0.04" x2="0.76" y2="0.98">
    <stop stop-color="#FFC79E"/>
    <stop offset="0.26" stop-color="#FB97A0"/>
    <stop offset="0.54" stop-color="#DE6CAE"/>
    <stop offset="0.82" stop-color="#9A5FD6"/>
    <stop offset="1" stop-color="#7D5FE0"/>
  </linearGradient>
  <linearGradient id="orb-stroke" x1="0.2" y1="0" x2="0.8" y2="1">
    <stop stop-color="#FFF" stop-opacity="0.95"/>
    <stop offset="0.5" stop-color="#FFF" stop-opacity="0.12"/>
    <stop offset="1" stop-color="#FFF" stop-opacity="0.6"/>
  </linearGradient>
  <linearGradient id="highlight-fill" x2="0" y2="1">
    <stop stop-color="#FFF" stop-opacity="0.66"/>
    <stop offset="0.8" stop-color="#FFF" stop-opacity="0"/>
  </linearGradient>
  <linearGradient id="heart-fill" x1="0.3" x2="0.6" y2="1">
    <stop offset="0.45" stop-color="#FFF"/>
    <stop offset="1" stop-color="#F8E6F6"/>
  </linearGradient>
  <circle r="${ORB_RADIUS}" fill="url(#orb-fill)"/>
  <g clip-path="url(#orb-clip)">
    ${drawRadialGradient("#C9B4FF", 150, 410, 250, 0.7)}
    <circle r="${ORB_RADIUS}" fill="none" stroke="#FFF" stroke-opacity="0.26" stroke-width="30" filter="url(#soft-blur)"/>
    <ellipse cy="-218" rx="216" ry="132" transform="rotate(-28)" fill="url(#highlight-fill)"/>
  </g>
  <circle r="${ORB_RADIUS - 3}" fill="none" stroke="url(#orb-stroke)" stroke-width="6"/>
  <path d="${HEART_PATH}" transform="translate(4 32)" fill="#66268F" opacity="0.38" filter="url(#soft-blur)"/>
  <path d="${HEART_PATH}" transform="translate(0 10)" fill="url(#heart-fill)"/>`;

/** A disc with a heart-shaped cutout. Android tints the alpha channel of a themed icon. */
export const MONOCHROME_ORB_LAYER = `
  <mask id="heart-cutout">
    <circle r="${ORB_RADIUS}" fill="#FFF"/>
    <path d="${HEART_PATH}" transform="translate(0 10)" fill="#000"/>
  </mask>
  <circle r="${ORB_RADIUS}" fill="#FFF" mask="url(#heart-cutout)"/>`;

export function scaleLayer(layer: string, scale: number): string {
  return `<g transform="scale(${scale})">${layer}</g>`;
}

export function createIconSvg(layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${layers.join("")}</svg>`;
}
