/** Resolves after the next frame is drawn, so that heavier work does not delay a press's feedback. */
export default function waitForPaint() {
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
