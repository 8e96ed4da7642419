const MAX_TAP_DISTANCE = 10;

/** A mouse drag ends in a click, whereas a swipe on a phone never ends in a press. */
export function suppressClickAfterDrag(): void {
  let start = {x: 0, y: 0};
  addEventListener('pointerdown', ({x, y}) => (start = {x, y}), {
    capture: true,
  });
  addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (
        isFromPointer &&
        Math.hypot(event.x - start.x, event.y - start.y) > MAX_TAP_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}
