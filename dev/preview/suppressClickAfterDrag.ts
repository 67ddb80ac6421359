const MAX_CLICK_DISTANCE = 10;

/** A phone cancels a press once a swipe starts. A browser still sends a click after a mouse drag. */
export function suppressClickAfterDrag(): void {
  let pressEvent: PointerEvent | undefined;

  function recordPress(event: PointerEvent) {
    pressEvent = event;
  }

  function filterClick(event: MouseEvent) {
    const isPointerClick = event.detail > 0;
    if (
      isPointerClick &&
      pressEvent &&
      Math.hypot(event.x - pressEvent.x, event.y - pressEvent.y) >
        MAX_CLICK_DISTANCE
    ) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordPress, { capture: true });
  window.addEventListener('click', filterClick, { capture: true });
}
