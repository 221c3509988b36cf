/** SVG markup, or a list of layers in painting order. */
export type Svg = string | Svg[];
/** The value of a path's `d` attribute. */
export type PathData = string;
/** Draws one object around the origin. Each call may vary it at random. */
export type Drawer = () => Svg;

export const CANVAS_WIDTH = 960;
export const CANVAS_HEIGHT = 640;

const definitions = new Map<string, { id: string; markup: string }>();

const serialiseSvg = (svg: Svg): string =>
  typeof svg === 'string' ? svg : svg.map(serialiseSvg).join('');

/** Adds an element to the document's `<defs>` once and returns its `url()`. */
export function registerDefinition(
  tag: string,
  attributes: string,
  children: string,
) {
  const key = tag + attributes + children;
  const id = definitions.get(key)?.id ?? `d${definitions.size}`;
  const markup = `<${tag} id="${id}" ${attributes}>${children}</${tag}>`;
  definitions.set(key, { id, markup });
  return `url(#${id})`;
}

/** Returns a complete document whose origin is the centre of the canvas. */
export function createSvgDocument(draw: Drawer) {
  definitions.clear();
  const body = serialiseSvg(draw());
  const defs = [...definitions.values()].map(({ markup }) => markup).join('');
  const viewBox = `${-CANVAS_WIDTH / 2} ${-CANVAS_HEIGHT / 2} ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><defs>${defs}</defs>${body}</svg>`;
}

export const createGroup = (attributes: string, children: Svg): Svg =>
  `<g ${attributes}>${serialiseSvg(children)}</g>`;

export const fillPath = (
  path: PathData,
  paint: string,
  { opacity = 1 } = {},
): Svg => `<path d="${path}" fill="${paint}" fill-opacity="${opacity}"/>`;

type StrokeStyle = { colour: string; width: number; opacity?: number };

export const strokePath = (
  path: PathData,
  { colour, width, opacity = 1 }: StrokeStyle,
): Svg =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export function clipToPath(path: PathData, children: Svg) {
  const clipUrl = registerDefinition('clipPath', '', `<path d="${path}"/>`);
  return createGroup(`clip-path="${clipUrl}"`, children);
}
