const PRIMARY_BUTTON = 0;
const STYLE = { cursor: "crosshair", touchAction: "none", userSelect: "none" };

function getPosition({ currentTarget, clientX, clientY }) {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Uses pointer events, which keeps the gesture library out of the web bundle. */
export function StrokeDetector({ onBegin, onMove, onEnd, children }) {
  function handlePointerDown(event) {
    if (!event.isPrimary || event.button !== PRIMARY_BUTTON) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    onBegin(getPosition(event));
  }

  function handlePointerMove(event) {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) {
      onMove(getPosition(event));
    }
  }

  return (
    <div
      style={STYLE}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onLostPointerCapture={onEnd}
    >
      {children}
    </div>
  );
}
