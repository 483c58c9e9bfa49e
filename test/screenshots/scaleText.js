/** Runs in the page. Imitates a phone's text size setting on the text that is not yet scaled. */
export default function scaleText(textScale) {
    const selector = ':is([dir=auto], [dir=auto] > span, input):not([data-is-scaled])';
    // Every size is read before any is written, because nested text inherits its parent's.
    const texts = [...document.querySelectorAll(selector)].map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of texts) {
        element.dataset.isScaled = true;
        element.style.fontSize = `calc(${fontSize} * ${textScale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${textScale})`;
    }
}
