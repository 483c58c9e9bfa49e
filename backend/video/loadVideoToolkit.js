/** Loads videoToolkit on first use. A phone has it in its bundle; a browser downloads it. */
export default function loadVideoToolkit() {
    return import('./videoToolkit.js');
}
