const STEP_COUNT = 16;
const FRAME_MS = 16;

/** Playwright's touchscreen only taps, so touch moves go through the DevTools protocol. */
async function createTouchPointer(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    pressAt: point => dispatchTouch('touchStart', [point]),
    moveTo: point => dispatchTouch('touchMove', [point]),
    release: () => dispatchTouch('touchEnd', []),
  };
}

function createMousePointer({ mouse }) {
  return {
    async pressAt({ x, y }) {
      await mouse.move(x, y);
      await mouse.down();
    },
    moveTo: ({ x, y }) => mouse.move(x, y),
    release: () => mouse.up(),
  };
}

const POINTER_FACTORIES = {
  touch: createTouchPointer,
  mouse: createMousePointer,
};

export const POINTER_TYPES = Object.keys(POINTER_FACTORIES);

/** Presses the centre of `locator` and moves by `deltaX` and `deltaY`. Returns the pointer, still pressed. */
export async function startDrag(
  locator,
  { deltaX = 0, deltaY = 0, pointerType = 'touch' },
) {
  const page = locator.page();
  // Waits until the element is visible, stationary and not covered.
  await locator.hover({ trial: true });
  const box = await locator.boundingBox();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;

  const pointer = await POINTER_FACTORIES[pointerType](page);
  await pointer.pressAt({ x, y });
  for (let step = 1; step <= STEP_COUNT; step++) {
    await page.waitForTimeout(FRAME_MS);
    // Eases in and out, as a finger does.
    const progress = (1 - Math.cos((Math.PI * step) / STEP_COUNT)) / 2;
    await pointer.moveTo({
      x: x + deltaX * progress,
      y: y + deltaY * progress,
    });
  }
  return pointer;
}

export async function dragBy(locator, options) {
  const pointer = await startDrag(locator, options);
  await pointer.release();
}

export const swipeLeft = (locator, options) =>
  dragBy(locator, { deltaX: -150, ...options });
