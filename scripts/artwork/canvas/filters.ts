// A filter's cost grows with the area of its layer, so apply one to a whole heap
// or to a few large pieces, never to each grain. resvg applies filter offsets
// and distant lights in screen space, so rotation does not move the light.
import { SHADOW_COLOUR } from './lighting';
import { getRandom } from './random';
import { createGroup, registerDefinition, type Svg } from './svg';

/** Extends beyond the layer's bounding box so that shadows are not clipped. */
const FILTER_REGION = 'x="-20%" y="-20%" width="140%" height="140%"';

function applyFilter(primitives: string, layer: Svg) {
  const attributes = `${FILTER_REGION} color-interpolation-filters="sRGB"`;
  const filterUrl = registerDefinition('filter', attributes, primitives);
  return createGroup(`filter="${filterUrl}"`, layer);
}

function createNoise(featureSize: number, octaveCount: number) {
  const seed = Math.floor(getRandom(1, 100));
  return `<feTurbulence type="fractalNoise" baseFrequency="${1 / featureSize}" numOctaves="${octaveCount}" seed="${seed}" result="noise"/>`;
}

/** Bevels the edges of `layer` and casts its shadow from `height` pixels up. */
export const applyRelief = ({ height }: { height: number }, layer: Svg) =>
  applyFilter(
    `<feGaussianBlur in="SourceAlpha" stdDeviation="${height}" result="blurred"/>
    <feOffset in="blurred" dx="${-height * 0.8}" dy="${-height}" result="litMask"/>
    <feOffset in="blurred" dx="${height * 0.7}" dy="${height}" result="shadowMask"/>
    <feFlood flood-color="#5a2806" flood-opacity="0.24"/>
    <feComposite in2="litMask" operator="out"/>
    <feComposite in2="SourceGraphic" operator="atop" result="bevelled"/>
    <feFlood flood-color="${SHADOW_COLOUR}" flood-opacity="0.36"/>
    <feComposite in2="shadowMask" operator="in" result="shadow"/>
    <feComposite in="bevelled" in2="shadow"/>`,
    layer,
  );

/** Covers `layer` with irregular patches of `colour`, for browning or spice. */
export const applyMottling = (
  { colour, patchSize }: { colour: string; patchSize: number },
  layer: Svg,
) =>
  applyFilter(
    `${createNoise(patchSize, 4)}
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  2.1 0 0 0 -0.88" result="patches"/>
    <feFlood flood-color="${colour}"/>
    <feComposite in2="patches" operator="in"/>
    <feComposite in2="SourceGraphic" operator="atop"/>`,
    layer,
  );

type BumpMap = {
  bumpSize: number;
  depth: number;
  /** The strength of the specular highlights, from 0 (matt) to 1 (wet). */
  gloss?: number;
};

const LIGHT_ELEVATION = 55;
/** Restores a level surface to its original colour after diffuse lighting. */
const DIFFUSE_GAIN = 1 / Math.sin((LIGHT_ELEVATION * Math.PI) / 180);

/** Lights `layer` as an uneven surface. */
export const applyBumpMap = (
  { bumpSize, depth, gloss = 0 }: BumpMap,
  layer: Svg,
) =>
  applyFilter(
    `${createNoise(bumpSize, 2)}
    <feDiffuseLighting in="noise" surfaceScale="${depth}">
      <feDistantLight azimuth="235" elevation="${LIGHT_ELEVATION}"/>
    </feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="${DIFFUSE_GAIN / 2}" k3="0.5" result="diffuse"/>
    <feSpecularLighting in="noise" surfaceScale="${depth}" specularConstant="${gloss}" specularExponent="48" lighting-color="#fff3dc">
      <feDistantLight azimuth="235" elevation="38"/>
    </feSpecularLighting>
    <feComposite in2="diffuse" operator="atop"/>`,
    layer,
  );

export const applyBlur = ({ radius }: { radius: number }, layer: Svg) =>
  applyFilter(`<feGaussianBlur stdDeviation="${radius}"/>`, layer);
