/** SVG drawings of strength equipment. The origin is on the floor, under the object's center. */
import { GRAPHITE, IRON, STEEL } from './palettes.js';

const mirrorShape = (shape) => `${shape}<g transform="scale(-1 1)">${shape}</g>`;

function drawBarbell({ accent }) {
    return `<rect x="-490" y="-216" width="980" height="32" rx="12" fill="${STEEL}"/>
        ${mirrorShape(`
            <path d="M70 -200H200" stroke="#9AA8B6" stroke-width="32" stroke-dasharray="3 5"/>
            <rect x="246" y="-232" width="22" height="64" rx="7" fill="#AEBBC8"/>
            <rect x="272" y="-400" width="56" height="400" rx="22" fill="${IRON}"/>
            <rect x="335" y="-355" width="54" height="310" rx="22" fill="${accent}"/>
            <rect x="396" y="-300" width="48" height="200" rx="20" fill="${IRON}"/>
            <path d="M290 -365V-260M352 -325V-255" stroke="#fff" opacity=".22" stroke-width="7"/>`)}`;
}

function drawKettlebell({ accent }) {
    return `<path d="M-140 -350C-230 -660 230 -660 140 -350" stroke="${IRON}" stroke-width="58"/>
        <path d="M-95 0A225 225 0 1 1 95 0Z" fill="url(#iron)"/>
        <circle cy="-195" r="88" stroke="${accent}" stroke-width="12"/>
        <path d="M12 -248L-32 -186H-2L-12 -142L32 -204H2Z" fill="${accent}"/>
        <path d="M-176 -260A185 185 0 0 1 -80 -372" stroke="#fff" opacity=".18" stroke-width="14" stroke-linecap="round"/>`;
}

function drawPlate({ accent }) {
    return `<g transform="translate(0 -300)">
        <circle r="300" fill="url(#iron)"/>
        <circle r="262" stroke="${GRAPHITE}" stroke-width="10"/>
        <circle r="195" stroke="${accent}" stroke-width="22" stroke-linecap="round" stroke-dasharray="370 243" transform="rotate(12)"/>
        <circle r="98" fill="${GRAPHITE}"/><circle r="60" fill="${STEEL}"/><circle r="30" fill="${IRON}"/>
    </g>`;
}

function drawDumbbell({ accent }) {
    return `<rect x="-200" y="-178" width="400" height="56" fill="${STEEL}"/>
        <path d="M-110 -150H110" stroke="#9AA8B6" stroke-width="56" stroke-dasharray="4 7"/>
        ${mirrorShape(`
            <rect x="150" y="-205" width="34" height="110" rx="10" fill="${accent}"/>
            <path d="M205 -300H330L365 -225V-75L330 0H205L175 -75V-225Z" fill="${IRON}"/>
            <path d="M205 -300H330L365 -225H175Z" fill="#39424D"/>
            <path d="M175 -225H365V-75H175Z" fill="#1E242C"/>`)}`;
}

function drawRack(palette) {
    return `<rect x="-200" y="-672" width="400" height="18" fill="${palette.accent}"/>
        ${mirrorShape(`
            <rect x="165" y="-700" width="46" height="700" rx="8" fill="${IRON}"/>
            <path d="M188 -630V-60" stroke="${palette.light}" stroke-width="12" stroke-linecap="round" stroke-dasharray="0.1 42"/>
            <rect x="125" y="-24" width="126" height="24" rx="8" fill="${IRON}"/>`)}
        <g transform="translate(0 -260) scale(.86 .8)">${drawBarbell(palette)}</g>`;
}

function drawBench(palette) {
    return `<path d="M-230 -160V0M-290 -12H-170M250 -480V0M170 -12H330M-230 -130H250" stroke="${IRON}" stroke-width="32"/>
        <rect x="-380" y="-222" width="600" height="66" rx="30" fill="${palette.accent}"/>
        <path d="M-340 -202H120" stroke="#fff" opacity=".3" stroke-width="8" stroke-linecap="round"/>
        <g transform="translate(215 -290) scale(.56)">${drawPlate(palette)}</g>`;
}

export default {
    barbell: drawBarbell,
    kettlebell: drawKettlebell,
    plate: drawPlate,
    dumbbell: drawDumbbell,
    rack: drawRack,
    bench: drawBench,
};
